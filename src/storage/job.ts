import type {BackOff} from '../config/storage';
import {delayAfter, type Timers} from './timers';

/** Background work that never overlaps itself and backs off when it fails. */
export class Job {
  private failures = 0;
  private current: Promise<void> = Promise.resolve();
  private askedMs?: number;
  private next?: Promise<void>;
  private cancelTimer = () => {};

  /** `work` may return the milliseconds after which to run it again. */
  constructor(
    private readonly timers: Timers,
    private readonly backOff: BackOff,
    private readonly work: () => Promise<number | void>,
  ) {}

  /** Replaces an earlier request, but never cuts a back-off short. */
  runAfter(ms: number): void {
    this.askedMs = ms;
    if (this.failures === 0) {
      this.schedule(ms);
    }
  }

  /** Runs it now, or straight after the run in progress. Never rejects. */
  run(): Promise<void> {
    this.next ??= this.current.then(() => this.attempt());
    this.current = this.next;
    return this.next;
  }

  private async attempt(): Promise<void> {
    this.next = undefined;
    this.askedMs = undefined;
    this.cancelTimer();
    try {
      const againMs = await this.work();
      this.failures = 0;
      const ms = this.askedMs ?? againMs;
      if (ms) {
        this.schedule(ms);
      }
    } catch {
      this.schedule(delayAfter(++this.failures, this.backOff));
    }
  }

  private schedule(ms: number): void {
    this.cancelTimer();
    this.cancelTimer = this.timers.after(ms, () => this.run());
  }
}
