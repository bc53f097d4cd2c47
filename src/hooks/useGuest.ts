import {useEffect, useState} from 'react';
import {Guest} from '../network/guest';
import type {Entrant} from '../network/lobby';
import type {Address} from '../services/network';
import {useStored} from './useAppStore';
import {useServices} from './useServices';

/** Joins a room, and leaves it when the caller goes. */
export function useGuest(address: Address, entrants: Entrant[]): Guest {
  const {transport} = useServices();
  const deviceId = useStored(state => state.deviceId);
  const [guest] = useState(
    () => new Guest({transport, address, deviceId, entrants}),
  );
  useEffect(() => {
    guest.join();
    return () => guest.leave();
  }, [guest]);
  return guest;
}
