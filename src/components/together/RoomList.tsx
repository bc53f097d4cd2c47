import LogIn from 'lucide-react-native/icons/log-in';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import type {useRooms} from '../../hooks/useRooms';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {Address} from '../../services/network';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {RoomPicture, useRoomName} from './RoomPicture';

interface RoomTileProps {
  host: string;
  /** It is the only room found. */
  alone: boolean;
  onPress(): void;
}

/** The whole card is the button. Its pill only says what a tap will do. */
function RoomTile({host, alone, onPress}: RoomTileProps): ReactElement {
  const {t} = useTranslation();
  const {face, ink} = useTone('mint');
  const {tablet} = useScreenSize();
  const poster = tablet && alone;
  const listed = tablet ? 128 : 96;
  const room = useRoomName(host);
  return (
    <Springy label={t('together.join.room', {room})} onPress={onPress}>
      <Card paper style={poster ? styles.poster : styles.tile}>
        <RoomPicture host={host} size={poster ? 260 : listed} />
        <View style={poster ? styles.beneath : styles.words}>
          <Words variant={tablet ? 'hero' : 'title'} centered={poster}>
            {room}
          </Words>
          <View style={[styles.join, poster && styles.bigJoin, face]}>
            <LogIn size={22} color={ink} strokeWidth={2.5} />
            <Words variant="heading" color={ink}>
              {t('together.players.join')}
            </Words>
          </View>
        </View>
      </Card>
    </Springy>
  );
}

interface RoomListProps extends ReturnType<typeof useRooms> {
  onChoose(address: Address): void;
}

function Found({rooms, overdue, onChoose}: RoomListProps): ReactElement {
  const {t} = useTranslation();
  if (rooms.length === 0) {
    const stage = overdue ? 'noneFound' : 'looking';
    return (
      <EmptyState
        title={t(`together.join.${stage}`)}
        message={t(`together.join.${stage}Hint`)}
      />
    );
  }
  return (
    <View
      role="group"
      aria-label={t('together.join.rooms')}
      style={[styles.list, rooms.length === 1 && styles.single]}>
      {rooms.map(room => (
        <RoomTile
          key={room.host}
          host={room.host}
          alone={rooms.length === 1}
          onPress={() => onChoose(room)}
        />
      ))}
    </View>
  );
}

/** The rooms found, or the search for them. A tablet frames them in a panel. */
export function RoomList(props: RoomListProps): ReactElement {
  const {t} = useTranslation();
  return useScreenSize().tablet ? (
    <Card title={t('together.join.rooms')} icon={Wifi} style={styles.panel}>
      <Found {...props} />
    </Card>
  ) : (
    <Found {...props} />
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1},
  list: {gap: SPACE.sm},
  single: {width: '100%', maxWidth: 420, margin: 'auto'},
  poster: {alignItems: 'center', padding: SPACE.xl},
  beneath: {alignSelf: 'stretch', gap: SPACE.lg},
  bigJoin: {minHeight: 62},
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.md,
  },
  words: {flex: 1, gap: SPACE.sm},
  join: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
