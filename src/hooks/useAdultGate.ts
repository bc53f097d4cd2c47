import {useCallback} from 'react';
import {useStore} from 'zustand';
import {hasPin, isLocked, type Gate, type GateState} from '../classroom/gate';
import {requiredContext} from './requiredContext';

export const [GateContext, useGate] = requiredContext<Gate>('Gate');

export function useGateState<T>(selector: (state: GateState) => T): T {
  return useStore(useGate().state, selector);
}

/** Runs the action once an adult has let it through. */
export type AdultGate = (action: () => void) => void;

export function useAdultGate(): AdultGate {
  const gate = useGate();
  return useCallback(action => gate.ask(action), [gate]);
}

/** Whether the gate would ask for the PIN now. */
export function useAdultLock(): boolean {
  return useGateState(state => isLocked(state, Date.now()));
}

export function useHasPin(): boolean {
  return useGateState(state => hasPin(state, Date.now()));
}
