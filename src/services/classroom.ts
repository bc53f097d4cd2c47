import type {Skill} from '../types/profile';

/** What a teacher assigns, such as ten multiplications from 1 to 12. */
export interface Activity {
  id: string;
  skill: Skill;
  questionCount: number;
  rangeMin: number;
  rangeMax: number;
}

/**
 * Where activities come from and results go. A call rejects when the other
 * side is unreachable or refuses, and a report may arrive more than once.
 * `profileId` is random, and tells apart the pupils who share a device.
 */
export interface ClassroomBridge {
  /** Undefined when there is no such activity. The id may have been typed. */
  getActivity(id: string): Promise<Activity | undefined>;
  /** From 0 to 1. */
  reportProgress(
    id: string,
    progress: number,
    profileId: string,
  ): Promise<void>;
  reportScore(id: string, score: number, profileId: string): Promise<void>;
}

export interface ClassroomServices {
  classroom: ClassroomBridge;
}
