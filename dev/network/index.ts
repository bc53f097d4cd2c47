import type {NetworkServices} from '../../src/services/network';

export function previewNetwork(_device: string): NetworkServices {
  return {};
}
