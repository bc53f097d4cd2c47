import type {Activity, ClassroomBridge} from '../../src/services/classroom';
import type {ProviderState} from '../switches';

export const SLOW_MS = 3000;

/** Where the preview lists, in localStorage, the reports that the fake has taken. */
export const REPORTS_KEY = 'classroom:reports';

export const ACT_7: Activity = {
  id: 'act-7',
  skill: 'mul',
  questionCount: 10,
  rangeMin: 1,
  rangeMax: 12,
};

export interface ReceivedReport {
  id: string;
  profileId: string;
  progress?: number;
  score?: number;
}

/** A classroom assignment app in memory. The switch is read at each call. */
export class FakeClassroom implements ClassroomBridge {
  readonly activities: Activity[] = [ACT_7];
  readonly reports: ReceivedReport[] = [];

  constructor(
    private readonly state: () => ProviderState = () => 'working',
    private readonly onReport?: (report: ReceivedReport) => void,
  ) {}

  async getActivity(id: string): Promise<Activity | undefined> {
    await this.reach();
    return this.activities.find(activity => activity.id === id.toLowerCase());
  }

  reportProgress(
    id: string,
    progress: number,
    profileId: string,
  ): Promise<void> {
    return this.receive({id, profileId, progress});
  }

  reportScore(id: string, score: number, profileId: string): Promise<void> {
    return this.receive({id, profileId, score});
  }

  private async receive(report: ReceivedReport): Promise<void> {
    await this.reach();
    this.reports.push(report);
    this.onReport?.(report);
  }

  private async reach(): Promise<void> {
    switch (this.state()) {
      case 'working':
        return;
      case 'slow':
        return new Promise(resolve => setTimeout(resolve, SLOW_MS));
      case 'refuse':
        throw new Error('The classroom app refused');
      default:
        throw new Error('The classroom app is unreachable');
    }
  }
}
