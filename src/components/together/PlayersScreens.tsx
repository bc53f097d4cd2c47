import {StackActions} from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Shapes from 'lucide-react-native/icons/shapes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PLAYERS_PER_DEVICE} from '../../config/limits';
import {Pill} from '../common/Pill';
import {useStartGame} from '../home/useStartGame';
import type {ScreenProps} from '../layout/navigation';
import {PlayerChoice} from './PlayerChoice';

export function SplitPlayersScreen(): ReactElement {
  const {t} = useTranslation();
  const startGame = useStartGame();
  return (
    <PlayerChoice
      least={PLAYERS_PER_DEVICE}
      action={{icon: Shapes, label: t('together.players.choosePuzzle')}}
      onChosen={profileIds => startGame({name: 'Picker', params: {profileIds}})}
    />
  );
}

export function HostPlayersScreen(): ReactElement {
  const {t} = useTranslation();
  const startGame = useStartGame(StackActions.replace);
  const host = (profileIds: string[]) =>
    startGame({name: 'Host', params: {profileIds}});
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
  const startGame = useStartGame();
  return (
    <PlayerChoice
      least={1}
      action={{icon: DoorOpen, label: t('together.players.join')}}
      onChosen={profileIds =>
        startGame({name: 'Guest', params: {...params, profileIds}})
      }
    />
  );
}
