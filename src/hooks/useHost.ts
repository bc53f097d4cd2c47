import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TANGRAMS} from '../config/catalogue';
import {toRoomCode} from '../network/addresses';
import {openDoor} from '../network/door';
import {Host} from '../network/host';
import type {Entrant} from '../network/lobby';
import {roomTeams} from '../network/roomTeams';
import {oneOf} from '../utils/random';
import {useStored} from './useAppStore';
import {useForeground} from './useForeground';
import {useServices} from './useServices';
import {useWifiAddress} from './useWifi';

export interface Hosting {
  host: Host;
  code?: string;
  /** No port can be opened just now. */
  blocked?: boolean;
}

/** A room that lasts as long as the caller, through any loss of Wi-Fi. */
export function useHost(entrants: readonly Entrant[]): Hosting {
  const {t} = useTranslation();
  const services = useServices();
  const deviceId = useStored(state => state.deviceId);
  const ownHost = useWifiAddress();
  const inFront = useForeground();
  const port = useRef<number>(undefined);
  const [door, setDoor] = useState<Omit<Hosting, 'host'>>();
  const [host] = useState(
    () =>
      new Host({
        deviceId,
        entrants,
        mode: 'race',
        tangramId: oneOf(TANGRAMS, Math.random).id,
        teams: roomTeams(t),
      }),
  );
  useEffect(() => () => host.close(), [host]);

  // A listener dies unseen in the background, so each return opens a new one.
  useEffect(() => {
    if (inFront && ownHost) {
      return openDoor(services, {
        host: ownHost,
        port: port.current,
        attach: host.attach,
        onResult(address) {
          port.current ??= address?.port;
          setDoor(address ? {code: toRoomCode(address)} : {blocked: true});
        },
      });
    }
  }, [services, host, inFront, ownHost]);

  return {host, ...door};
}
