import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {toRoomCode} from '../../network/addresses';
import type {GuestView} from '../../network/guest';
import type {Lobby} from '../../network/lobby';
import type {Address} from '../../services/network';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {GamePlan} from './GamePlan';
import {RoomBanner} from './RoomBanner';
import {RoomLayout} from './RoomLayout';
import {SeatList} from './SeatList';
import {useTrouble} from './useTrouble';

interface WaitingRoomProps extends Pick<GuestView, 'connection'> {
  address: Address;
  lobby: Lobby;
}

/** The Lobby as a guest sees it. */
export function WaitingRoom({
  address,
  lobby,
  connection,
}: WaitingRoomProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const trouble = useTrouble({connection});
  useKeepAwake();
  return (
    <Page
      title={t('together.guest.title')}
      footer={
        trouble?.notice ?? (
          <Notice icon={Hourglass} message={t('together.guest.waiting')} />
        )
      }>
      <RoomLayout
        banner={
          <RoomBanner
            host={address.host}
            code={toRoomCode(address)}
            seats={lobby.seats}
          />
        }
        plan={<GamePlan lobby={lobby} />}
        seats={
          <>
            <SeatList lobby={lobby} />
            <Pill
              icon={Search}
              label={t('together.guest.otherGame')}
              onPress={() => screens.popTo('Join')}
            />
          </>
        }
      />
    </Page>
  );
}
