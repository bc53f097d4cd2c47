/** Runs the action once an adult has let it through. */
export type AdultGate = (action: () => void) => void;

const noPinSet: AdultGate = action => action();

export function useAdultGate(): AdultGate {
  return noPinSet;
}

/** Whether the gate would ask for the PIN now. */
export function useAdultLock(): boolean {
  return false;
}
