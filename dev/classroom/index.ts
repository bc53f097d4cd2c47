import type {ClassroomServices} from '../../src/services/classroom';

export function previewClassroom(_device: string): ClassroomServices {
  return {};
}
