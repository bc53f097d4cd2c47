export interface Stopwatch {
  /** Starts or stops it, keeping the time so far. */
  run(running: boolean): void;
  /** Back to zero, running or not as before. */
  reset(): void;
  /** Whole milliseconds. */
  read(): number;
}

/** A stopped watch at zero. `now` is like `Date.now`, which can be set back. */
export function createStopwatch(now: () => number): Stopwatch {
  let banked = 0;
  let since: number | undefined;
  const elapsed = () =>
    banked + (since === undefined ? 0 : Math.max(0, now() - since));
  return {
    run(running) {
      banked = elapsed();
      since = running ? now() : undefined;
    },
    reset() {
      banked = 0;
      since = since === undefined ? undefined : now();
    },
    read: () => Math.round(elapsed()),
  };
}
