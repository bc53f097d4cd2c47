import type {ClassroomServices} from './classroom';
import type {DeviceServices} from './device';
import type {NetworkServices} from './network';
import type {StorageServices} from './storage';

/** Everything the app needs from outside. An entry point hands it in. */
export type Services = DeviceServices &
  StorageServices &
  NetworkServices &
  ClassroomServices;
