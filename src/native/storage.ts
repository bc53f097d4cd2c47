import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StorageServices} from '../services/storage';

export function phoneStorage(): StorageServices {
  return {storage: createAsyncStorage('piecewise')};
}
