import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE, TOUCH_SIZE} from '../../config/tokens';
import type {GameTeam} from '../../game';
import type {LobbySeat} from '../../network/lobby';
import {teamNameOf} from '../../network/roomTeams';
import {RoundButton} from '../common/RoundButton';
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
  const {name, avatar, connected} = seat;
  return (
    <View style={styles.row}>
      <View style={!connected && styles.away}>
        <Portrait avatar={avatar} size={44} />
      </View>
      <View style={styles.name}>
        <Words variant="strong" numberOfLines={2}>
          {name}
        </Words>
        {team && <TeamName team={team} />}
        {!connected && (
          <Words variant="caption" soft>
            {t('together.rivals.disconnected')}
          </Words>
        )}
      </View>
      {team && onChangeTeam && (
        <RoundButton
          icon={ArrowLeftRight}
          label={t('together.teams.change', {name, team: teamNameOf(t, team)})}
          onPress={() => onChangeTeam(seat)}
          style={{borderColor: team.color}}
        />
      )}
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
});
