import LogIn from 'lucide-react-native/icons/log-in';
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
  onPress(): void;
}

/** The whole card is the button. Its pill only says what a tap will do. */
function RoomTile({host, onPress}: RoomTileProps): ReactElement {
  const {t} = useTranslation();
  const {face, ink} = useTone('mint');
  const {tablet, landscape} = useScreenSize();
  const roomy = tablet && landscape;
  const room = useRoomName(host);
  return (
    <Springy label={t('together.join.room', {room})} onPress={onPress}>
      <Card paper style={styles.tile}>
        <RoomPicture host={host} size={roomy ? 152 : 96} />
        <View style={styles.words}>
          <Words variant={roomy ? 'hero' : 'title'}>{room}</Words>
          <View style={[styles.join, face]}>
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

export function RoomList({
  rooms,
  overdue,
  onChoose,
}: RoomListProps): ReactElement {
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
      style={styles.list}>
      {rooms.map(room => (
        <RoomTile
          key={room.host}
          host={room.host}
          onPress={() => onChoose(room)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACE.sm},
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
