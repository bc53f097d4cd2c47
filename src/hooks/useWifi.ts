import {useEffect, useState} from 'react';
import {useForeground} from './useForeground';
import {useServices} from './useServices';

/** Null without Wi-Fi, and undefined until the device has said. */
export function useWifiAddress(): string | null | undefined {
  const {wifi} = useServices();
  const [address, setAddress] = useState<string | null>();
  useEffect(() => wifi.watch(setAddress), [wifi]);
  return address;
}

/** May show the system's question. Checks again after a visit to its settings. */
export function useLocalNetworkAllowed(): boolean {
  const {discovery} = useServices();
  const inFront = useForeground();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    let current = true;
    if (inFront) {
      void discovery.isAllowed().then(answer => current && setAllowed(answer));
    }
    return () => {
      current = false;
    };
  }, [discovery, inFront]);
  return allowed;
}
