import type {BackOff} from '../config/storage';

export function delayAfter(failures: number, backOff: BackOff): number {
  return Math.min(backOff.firstMs * 2 ** (failures - 1), backOff.longestMs);
}

/** Every timer of one store, so that closing it leaves nothing running. */
export class Timers {
  private readonly running = new Set<ReturnType<typeof setTimeout>>();
  private stopped = false;

  /** Returns the function that cancels it. */
  after(ms: number, action: () => void): () => void {
    if (this.stopped) {
      return () => {};
    }
    const timer = setTimeout(() => {
      this.running.delete(timer);
      action();
    }, ms);
    this.running.add(timer);
    return () => {
      clearTimeout(timer);
      this.running.delete(timer);
    };
  }

  /** Never resolves once stopped, which ends the loop that waits on it. */
  sleep(ms: number): Promise<void> {
    return new Promise(resolve => this.after(ms, resolve));
  }

  /** Settles as the call does, or rejects if that takes too long. */
  within<T>(ms: number, call: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancel = this.after(ms, () =>
        reject(new Error('No answer in time')),
      );
      void call.then(resolve, reject).finally(cancel);
    });
  }

  stop(): void {
    this.stopped = true;
    this.running.forEach(timer => clearTimeout(timer));
  }
}
