import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Shapes from 'lucide-react-native/icons/shapes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PLAYERS_PER_DEVICE} from '../../config/limits';
import {Pill} from '../common/Pill';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {PlayerChoice} from './PlayerChoice';

export function SplitPlayersScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    <PlayerChoice
      least={PLAYERS_PER_DEVICE}
      action={{icon: Shapes, label: t('together.players.choosePuzzle')}}
      onChosen={profileIds => screens.navigate('Picker', {profileIds})}
    />
  );
}

export function HostPlayersScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const host = (profileIds: string[]) => screens.replace('Host', {profileIds});
  return (
    <PlayerChoice
      least={1}
      action={{icon: DoorOpen, label: t('together.players.openRoom')}}
      onChosen={host}
      otherAction={
        <Pill
          icon={Eye}
          label={t('together.players.onlyWatch')}
          onPress={() => host([])}
        />
      }
    />
  );
}

export function GuestPlayersScreen({
  route: {params},
}: ScreenProps<'GuestPlayers'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    <PlayerChoice
      least={1}
      action={{icon: DoorOpen, label: t('together.players.join')}}
      onChosen={profileIds =>
        screens.navigate('Guest', {...params, profileIds})
      }
    />
  );
}
