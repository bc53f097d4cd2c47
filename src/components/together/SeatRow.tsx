import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import type {GameTeam} from '../../game';
import type {LobbySeat} from '../../network/lobby';
import {RoundButton} from '../common/RoundButton';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {TeamName} from './TeamName';

export interface SeatActions {
  onChangeTeam?(seat: LobbySeat): void;
  onRemove?(seat: LobbySeat): void;
}

interface SeatRowProps extends SeatActions {
  seat: LobbySeat;
  team?: GameTeam;
}

export function SeatRow({
  seat,
  team,
  onChangeTeam,
  onRemove,
}: SeatRowProps): ReactElement {
  const {t} = useTranslation();
  const {face, ink} = useTone('quiet');
  const {name, avatar, connected} = seat;
  return (
    <View style={styles.row}>
      <View style={!connected && styles.away}>
        <Portrait avatar={avatar} size={40} />
      </View>
      <View style={styles.name}>
        <Words variant="strong" numberOfLines={2}>
          {name}
        </Words>
        {!connected && (
          <Words variant="caption" soft numberOfLines={1}>
            {t('together.rivals.disconnected')}
          </Words>
        )}
      </View>
      {team &&
        (onChangeTeam ? (
          <Springy
            label={t('together.teams.change', {name, team: team.name})}
            onPress={() => onChangeTeam(seat)}
            style={[styles.team, face, {borderColor: team.color}]}>
            <TeamName team={team} />
            <View>
              <ChevronDown size={16} color={ink} strokeWidth={3} />
            </View>
          </Springy>
        ) : (
          <View style={styles.team}>
            <TeamName team={team} />
          </View>
        ))}
      {onRemove && (
        <RoundButton
          icon={UserMinus}
          label={t('together.lobby.remove', {name})}
          onPress={() => onRemove(seat)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  away: {opacity: 0.45},
  name: {flex: 1},
  team: {
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
