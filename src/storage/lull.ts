import {LULL_MS} from '../config/storage';
import type {Timers} from './timers';

/** The time when nobody is playing, for work that play must not share. */
export class Lull {
  private coming?: {promise: Promise<void>; resolve: () => void};
  private cancelTimer = () => {};

  constructor(private readonly timers: Timers) {}

  disturb(): void {
    if (!this.coming) {
      let resolve = () => {};
      const promise = new Promise<void>(settle => (resolve = settle));
      this.coming = {promise, resolve};
    }
    this.cancelTimer();
    this.cancelTimer = this.timers.after(LULL_MS, () => this.begin());
  }

  begin(): void {
    this.cancelTimer();
    this.coming?.resolve();
    this.coming = undefined;
  }

  readonly wait = async (): Promise<void> => this.coming?.promise;
}
