import {useEffect} from 'react';
import {useServices} from './useServices';

// The device has one switch, and a room and its game may both want it on.
let holders = 0;

/** Keeps the screen lit for as long as the caller is mounted. */
export function useKeepAwake(): void {
  const services = useServices();
  useEffect(() => {
    holders += 1;
    services.keepAwake(true);
    return () => {
      holders -= 1;
      services.keepAwake(holders > 0);
    };
  }, [services]);
}
