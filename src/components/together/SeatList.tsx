import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PLAYERS_PER_GAME} from '../../config/limits';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useStored} from '../../hooks/useAppStore';
import type {Lobby} from '../../network/lobby';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {SeatRow, type SeatActions} from './SeatRow';

interface SeatListProps extends SeatActions {
  lobby: Lobby;
}

/** The devices in a room and their players. Only the host passes actions. */
export function SeatList({
  lobby: {seats, teams, mode},
  onChangeTeam,
  onRemove,
}: SeatListProps): ReactElement {
  const {t} = useTranslation();
  const ownId = useStored(state => state.deviceId);
  const devices = [...new Set(seats.map(({deviceId}) => deviceId))];
  const teamsShown = mode === 'teamCoop' ? teams : [];
  const title = t('together.lobby.players', {
    seated: seats.length,
    most: PLAYERS_PER_GAME,
  });
  useAnnouncement(title);

  return (
    <Card title={title} icon={Users}>
      {devices.map((deviceId, index) => (
        <View key={deviceId} style={styles.device}>
          <View style={styles.deviceName}>
            <TabletSmartphone size={16} color={COLORS.mist} />
            <Words variant="caption" soft>
              {deviceId === ownId
                ? t('together.lobby.thisDevice')
                : t('together.lobby.device', {number: index + 1})}
            </Words>
            <View style={styles.rule} />
          </View>
          {seats
            .filter(seat => seat.deviceId === deviceId)
            .map(seat => (
              <SeatRow
                key={seat.profileId}
                seat={seat}
                team={teamsShown.find(({id}) => id === seat.teamId)}
                onChangeTeam={onChangeTeam}
                onRemove={deviceId === ownId ? undefined : onRemove}
              />
            ))}
        </View>
      ))}
      {seats.length < PLAYERS_PER_GAME && (
        <View style={styles.emptySeat}>
          <Words variant="caption" soft centered>
            {t('together.room.invite')}
          </Words>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  device: {gap: SPACE.xs},
  deviceName: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  rule: {flex: 1, height: 1, backgroundColor: COLORS.glassEdge},
  emptySeat: {
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.glassEdge,
  },
});
