import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../config/tokens';
import {useRooms} from '../../hooks/useRooms';
import type {Address} from '../../services/network';
import {EmptyState} from '../common/EmptyState';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {RoomPicture, useRoomName} from './RoomPicture';

interface RoomTileProps {
  host: string;
  onPress(): void;
}

function RoomTile({host, onPress}: RoomTileProps): ReactElement {
  const {t} = useTranslation();
  const {face, ink} = useTone('quiet');
  const room = useRoomName(host);
  return (
    <Springy
      label={t('together.join.room', {room})}
      onPress={onPress}
      style={[styles.tile, face]}>
      <RoomPicture host={host} size={64} />
      <Words variant="title" style={styles.name}>
        {room}
      </Words>
      <ChevronRight size={28} color={ink} strokeWidth={2.5} />
    </Springy>
  );
}

interface RoomListProps {
  ownHost: string;
  onChoose(address: Address): void;
}

export function RoomList({ownHost, onChoose}: RoomListProps): ReactElement {
  const {t} = useTranslation();
  const {rooms, overdue} = useRooms(ownHost);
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
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  name: {flex: 1},
});
