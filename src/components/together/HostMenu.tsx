import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {Host} from '../../network/host';
import type {LobbySeat} from '../../network/lobby';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {SeatRow} from './SeatRow';

interface HostMenuProps {
  host: Host;
  onStay(): void;
  onCloseRoom(): void;
  onEnd(): void;
}

/** What a host can do in the middle of a game. */
export function HostMenu({
  host,
  onStay,
  onCloseRoom,
  onEnd,
}: HostMenuProps): ReactElement {
  const {t} = useTranslation();
  const seats = useStore(host.view, view => view.lobby.seats);
  const [removing, setRemoving] = useState<LobbySeat>();

  // Unlike in the Lobby, a removal now cannot be undone by joining again.
  if (removing) {
    const {name, profileId} = removing;
    const cancel = () => setRemoving(undefined);
    return (
      <Dialog title={t('together.remove.title', {name})} onClose={cancel}>
        <Words soft>{t('together.remove.message', {name})}</Words>
        <Pill
          tone="coral"
          icon={UserMinus}
          label={t('together.remove.action')}
          onPress={() => {
            host.remove(profileId);
            onStay();
          }}
        />
        <Pill label={t('common.cancel')} onPress={cancel} />
      </Dialog>
    );
  }

  return (
    <Dialog title={t('together.game.manage')} onClose={onStay}>
      <Pill
        tone="sun"
        icon={Play}
        label={t('together.leave.stay')}
        onPress={onStay}
      />
      <Pill
        tone="coral"
        icon={Flag}
        label={t('together.end.action')}
        onPress={onEnd}
      />
      <Pill
        icon={LogOut}
        label={t('together.close.action')}
        onPress={onCloseRoom}
      />
      {seats
        .filter(({profileId}) => !host.ownIds.includes(profileId))
        .map(seat => (
          <SeatRow key={seat.profileId} seat={seat} onRemove={setRemoving} />
        ))}
    </Dialog>
  );
}
