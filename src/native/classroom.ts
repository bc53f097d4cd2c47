import type {ClassroomServices} from '../services/classroom';

export function phoneClassroom(): ClassroomServices {
  return {};
}
