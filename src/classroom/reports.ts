import {
  BRIDGE_TIMEOUT_MS,
  REPORT_DELAY_MS,
  REPORT_RETRY,
} from '../config/classroom';
import type {ClassroomBridge} from '../services/classroom';
import type {AppStore} from '../storage';
import {isSameAttempt} from '../storage/activityRows';
import {Job} from '../storage/job';
import {Timers} from '../storage/timers';
import type {Report} from '../types/activity';
import {attemptRow, REPORTS_ROW} from './rows';

/** Empties the stored queue into the bridge, in the background and in silence. */
export class Reporter {
  private readonly timers = new Timers();
  private readonly job = new Job(this.timers, REPORT_RETRY, () =>
    this.sendAll(),
  );
  private readonly stopWatching: () => void;

  constructor(
    private readonly store: AppStore,
    private readonly bridge: ClassroomBridge,
  ) {
    const {key} = REPORTS_ROW;
    this.stopWatching = store.state.subscribe((state, before) => {
      if (state.deviceRows[key]?.value !== before.deviceRows[key]?.value) {
        this.job.runAfter(REPORT_DELAY_MS);
      }
    });
  }

  /** Tries everything that waits, whatever the back-off. Never rejects. */
  sendNow(): Promise<void> {
    return this.job.run();
  }

  stop(): void {
    this.stopWatching();
    this.timers.stop();
  }

  private async sendAll(): Promise<void> {
    const failures: unknown[] = [];
    for (const report of (await this.store.readRow(REPORTS_ROW)) ?? []) {
      // One that is refused for good must not hold back the rest.
      await this.send(report).catch(failure => failures.push(failure));
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  }

  private async send(report: Report): Promise<void> {
    const {profiles} = this.store.state.getState();
    if (profiles.some(({id}) => id === report.profileId)) {
      await this.timers.within(BRIDGE_TIMEOUT_MS, this.tell(report));
    }
    this.store.updateRow(REPORTS_ROW, queue =>
      queue?.filter(
        queued =>
          !isSameAttempt(queued, report) || queued.progress !== report.progress,
      ),
    );
  }

  private async tell(report: Report): Promise<void> {
    const {activityId, profileId, progress, score} = report;
    await this.bridge.reportProgress(activityId, progress, profileId);
    if (score !== undefined) {
      await this.bridge.reportScore(activityId, score, profileId);
      this.store.updateRow(
        attemptRow(report),
        attempt => attempt && {...attempt, scoreReported: score},
      );
    }
  }
}
