import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRooms} from '../../hooks/useRooms';
import type {Address} from '../../services/network';
import {Columns} from '../layout/Columns';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {RoomCodeForm} from './RoomCodeForm';
import {RoomList} from './RoomList';
import {WifiGate} from './WifiGate';

interface WaysInProps {
  ownHost: string;
}

function WaysIn({ownHost}: WaysInProps): ReactElement {
  const screens = useScreens();
  const search = useRooms(ownHost);
  const choose = (address: Address) =>
    screens.navigate('GuestPlayers', {address});
  return (
    <Columns
      first={<RoomList {...search} onChoose={choose} />}
      second={
        <RoomCodeForm quiet={search.rooms.length > 0} onChoose={choose} />
      }
    />
  );
}

export function JoinScreen(): ReactElement {
  const {t} = useTranslation();
  const title = t('home.joinGame');
  return (
    <WifiGate title={title}>
      {ownHost => (
        <Page title={title}>
          <WaysIn ownHost={ownHost} />
        </Page>
      )}
    </WifiGate>
  );
}
