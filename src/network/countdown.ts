/** A timer that can be put back to its start. */
export class Countdown {
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly ms: number,
    private readonly onExpiry: () => void,
  ) {}

  /** Leaves a countdown that is already running alone. */
  start(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.onExpiry();
    }, this.ms);
  }

  restart(): void {
    this.stop();
    this.start();
  }

  stop(): void {
    if (this.timer !== undefined) {
      clearTimeout(this.timer);
      this.timer = undefined;
    }
  }
}
