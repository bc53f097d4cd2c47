import {codeBridge} from '../../src/classroom/codeBridge';
import type {ClassroomServices} from '../../src/services/classroom';
import {classroomSwitch} from '../switches';
import {FakeClassroom, REPORTS_KEY} from './fakeClassroom';

export function previewClassroom(device: string): ClassroomServices {
  if (classroomSwitch.get() === 'none') {
    return {classroom: codeBridge()};
  }
  const provider = new FakeClassroom(classroomSwitch.get, report => {
    const earlier = JSON.parse(localStorage.getItem(REPORTS_KEY) ?? '[]');
    localStorage.setItem(
      REPORTS_KEY,
      JSON.stringify([...earlier, {...report, device}]),
    );
  });
  return {classroom: codeBridge(provider)};
}
