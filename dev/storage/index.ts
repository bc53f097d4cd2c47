import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StorageServices} from '../../src/services/storage';
import {cloudSwitch} from '../switches';
import {FakeCloud} from './fakeCloud';

/** Kept in IndexedDB, so that every frame and tab has the same cloud. */
const cloud = new FakeCloud(
  createAsyncStorage('piecewise.cloud'),
  async work => await navigator.locks.request('cloud', work),
);

export function previewStorage(device: string): StorageServices {
  return {
    storage: createAsyncStorage(`piecewise-${device}`),
    cloud:
      cloudSwitch.get() === 'none' ? undefined : cloud.connect(cloudSwitch.get),
  };
}
