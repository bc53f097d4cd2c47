import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StorageServices} from '../../src/services/storage';

export function previewStorage(device: string): StorageServices {
  return {storage: createAsyncStorage(`piecewise-${device}`)};
}
