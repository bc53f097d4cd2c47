import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Address} from '../../services/network';
import {Columns} from '../layout/Columns';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {RoomCodeForm} from './RoomCodeForm';
import {RoomList} from './RoomList';
import {WifiGate} from './WifiGate';

export function JoinScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const title = t('home.joinGame');
  const choose = (address: Address) =>
    screens.navigate('GuestPlayers', {address});
  return (
    <WifiGate title={title}>
      {ownHost => (
        <Page title={title}>
          <Columns
            first={<RoomList ownHost={ownHost} onChoose={choose} />}
            second={<RoomCodeForm onChoose={choose} />}
          />
        </Page>
      )}
    </WifiGate>
  );
}
