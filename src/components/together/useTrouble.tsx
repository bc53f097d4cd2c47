import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWifiAddress} from '../../hooks/useWifi';
import type {GuestView} from '../../network/guest';
import {Notice} from '../common/Notice';

export interface Trouble {
  /** Short enough for the rival strip. */
  brief: string;
  notice: ReactElement;
}

/** What to tell a guest about its connection, if anything is wrong with it. */
export function useTrouble({
  connection,
  parting,
}: Pick<GuestView, 'connection' | 'parting'>): Trouble | undefined {
  const {t} = useTranslation();
  const wifiOff = useWifiAddress() === null;
  if (parting) {
    return {
      brief: t(
        parting === 'removed'
          ? 'together.connection.removed'
          : 'together.connection.alone',
      ),
      notice: <Notice message={t(`together.parting.${parting}.title`)} />,
    };
  }
  if (connection === 'lost' || connection === 'reconnecting' || wifiOff) {
    return {
      brief: t(
        connection === 'lost'
          ? 'together.connection.alone'
          : 'together.connection.reconnecting',
      ),
      notice: (
        <Notice
          kind="warning"
          icon={WifiOff}
          message={t(wifiOff ? 'together.wifiOff' : 'together.connection.lost')}
        />
      ),
    };
  }
  return undefined;
}
