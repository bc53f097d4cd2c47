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
      renderAction={profileIds => (
        <Pill
          big
          tone="sun"
          icon={Shapes}
          label={t('together.players.choosePuzzle')}
          disabled={profileIds.length < PLAYERS_PER_DEVICE}
          onPress={() => screens.navigate('Picker', {profileIds})}
        />
      )}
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
      renderAction={profileIds => (
        <>
          <Pill
            big
            tone="sun"
            icon={DoorOpen}
            label={t('together.players.openRoom')}
            disabled={profileIds.length === 0}
            onPress={() => host(profileIds)}
          />
          <Pill
            icon={Eye}
            label={t('together.players.onlyWatch')}
            onPress={() => host([])}
          />
        </>
      )}
    />
  );
}

export function GuestPlayersScreen({
  route,
}: ScreenProps<'GuestPlayers'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    <PlayerChoice
      least={1}
      renderAction={profileIds => (
        <Pill
          big
          tone="sun"
          icon={DoorOpen}
          label={t('together.players.join')}
          disabled={profileIds.length === 0}
          onPress={() =>
            screens.navigate('Guest', {...route.params, profileIds})
          }
        />
      )}
    />
  );
}
