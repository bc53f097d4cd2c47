import {codeBridge} from '../classroom/codeBridge';
import type {ClassroomServices} from '../services/classroom';

export function phoneClassroom(): ClassroomServices {
  return {classroom: codeBridge()};
}
