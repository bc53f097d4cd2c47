import type {Profile} from '../types/profile';
import type {Random} from '../utils/random';
import {randomAvatar} from './avatars';
import {DEFAULT_LEVEL} from './presets';

export type ProfileForm = Omit<Profile, 'createdAt' | 'updatedAt'>;

/** About one, two, three and five puzzles' worth of questions. */
export const DAILY_GOALS = [10, 20, 30, 50];

/** Good enough that typing a name and saving is all it takes. */
export function starterProfile(
  id: string,
  name: string,
  random: Random,
): ProfileForm {
  return {
    id,
    name,
    avatar: randomAvatar(random),
    ...DEFAULT_LEVEL,
    help: 'outlines',
    readAloud: false,
    scene: 'twilight',
  };
}
