import type {Timers} from '../storage/timers';

/** Rejects if the call has not settled after `ms`. */
export function inTime<T>(
  timers: Timers,
  ms: number,
  call: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = timers.after(ms, () => reject(new Error('No answer')));
    void call.then(resolve, reject).finally(cancel);
  });
}
