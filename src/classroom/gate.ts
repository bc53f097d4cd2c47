import {createStore} from 'zustand/vanilla';
import {GATE_OPEN_MS, PIN_RESET_MS} from '../config/classroom';
import type {AppStore} from '../storage';
import {hasLapsed, sealPin, waitBeforeTry} from './pin';
import {PIN_ROW, type StoredPin} from './rows';

export interface GateState {
  /** Until the stored PIN has been read, the gate is locked. */
  reading: 'loading' | 'failed' | 'ready';
  pin?: StoredPin;
  /** The PIN was given a short while ago. */
  isOpen: boolean;
  /** What to do once the PIN has been given. */
  waiting?: () => void;
}

export function hasPin({pin}: GateState, now: number): boolean {
  return pin !== undefined && !hasLapsed(pin, now);
}

export function isLocked(state: GateState, now: number): boolean {
  return state.reading !== 'ready' || (hasPin(state, now) && !state.isOpen);
}

/** The adults' PIN on this device, and whether it has to be asked for now. */
export class Gate {
  readonly state = createStore<GateState>(() => ({
    reading: 'loading',
    isOpen: false,
  }));
  private lastUsedAt = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly now: () => number,
  ) {}

  async load(): Promise<void> {
    try {
      const pin = await this.store.readRow(PIN_ROW);
      this.state.setState({reading: 'ready', pin});
    } catch {
      this.state.setState({reading: 'failed'});
    }
    this.letThrough();
  }

  /** Runs the action at once, or after the PIN. */
  ask(action: () => void): void {
    this.lockIfIdle();
    this.letThrough(action);
  }

  stopAsking(): void {
    this.state.setState({waiting: undefined});
  }

  /** The right PIN also cancels a reset. During a wait, no try is heard. */
  tryPin(digits: string): boolean {
    const {pin} = this.state.getState();
    if (!pin || waitBeforeTry(pin, this.now()) > 0) {
      return false;
    }
    if (sealPin(digits, pin.salt).digest !== pin.digest) {
      const tries = (pin.wrong?.tries ?? 0) + 1;
      this.save({...pin, wrong: {tries, at: this.now()}});
      return false;
    }
    this.setPin(digits);
    this.letThrough();
    return true;
  }

  setPin(digits: string): void {
    // Open first, so that the screen in use is never locked in between.
    this.open();
    this.save(sealPin(digits));
  }

  removePin(): void {
    this.save(undefined);
  }

  /** Asking again never puts off a wait that has begun. */
  startReset(): void {
    const {pin} = this.state.getState();
    if (pin) {
      const lapsesAt = Math.min(
        pin.lapsesAt ?? Infinity,
        this.now() + PIN_RESET_MS,
      );
      this.save({...pin, lapsesAt});
    }
  }

  /** An adult is still at work. */
  keepOpen(): void {
    if (this.state.getState().isOpen) {
      this.open();
    }
  }

  /** Timers stand still while a device sleeps, so waking has to check the clock. */
  lockIfIdle(): void {
    const idleMs = Math.abs(this.now() - this.lastUsedAt);
    if (this.state.getState().isOpen && idleMs >= GATE_OPEN_MS) {
      this.lock();
    }
  }

  lock(): void {
    clearTimeout(this.timer);
    this.state.setState({isOpen: false, waiting: undefined});
  }

  private open(): void {
    this.lastUsedAt = this.now();
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.lock(), GATE_OPEN_MS);
    this.state.setState({isOpen: true});
  }

  private letThrough(action = this.state.getState().waiting): void {
    const locked = isLocked(this.state.getState(), this.now());
    this.state.setState({waiting: locked ? action : undefined});
    if (!locked) {
      action?.();
    }
  }

  private save(pin: StoredPin | undefined): void {
    this.state.setState({pin});
    this.store.writeRow(PIN_ROW, pin);
  }
}
