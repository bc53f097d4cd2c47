import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useRooms} from '../../hooks/useRooms';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {Address} from '../../services/network';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {JoinSteps} from './JoinSteps';
import {RoomCodeForm} from './RoomCodeForm';
import {RoomList} from './RoomList';
import {WifiGate} from './WifiGate';

interface WaysInProps {
  ownHost: string;
}

function WaysIn({ownHost}: WaysInProps): ReactElement {
  const screens = useScreens();
  const search = useRooms(ownHost);
  const {tablet, landscape} = useScreenSize();
  const wide = tablet && landscape;
  const upright = tablet && !landscape;
  const choose = (address: Address) =>
    screens.navigate('GuestPlayers', {address});
  return (
    <View style={[styles.stack, tablet && styles.grow, wide && styles.row]}>
      <View style={[styles.grow, wide && styles.most]}>
        <RoomList {...search} onChoose={choose} />
      </View>
      <View style={[styles.stack, wide && styles.share, upright && styles.row]}>
        <View style={upright && styles.share}>
          <RoomCodeForm quiet={search.rooms.length > 0} onChoose={choose} />
        </View>
        {tablet && (
          <View style={upright ? styles.share : styles.grow}>
            <JoinSteps />
          </View>
        )}
      </View>
    </View>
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

const styles = StyleSheet.create({
  stack: {gap: SPACE.lg},
  row: {flexDirection: 'row'},
  grow: {flexGrow: 1},
  share: {flex: 1},
  most: {flexGrow: 1.5, flexShrink: 1, flexBasis: 0},
});
