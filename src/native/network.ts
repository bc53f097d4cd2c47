import type {NetworkServices} from '../services/network';

export function phoneNetwork(): NetworkServices {
  return {};
}
