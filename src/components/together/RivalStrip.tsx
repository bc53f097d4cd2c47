import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {
  boardOf,
  contestants,
  playerOf,
  type GameState,
  type Match,
  type Player,
} from '../../game';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMatchState} from '../../hooks/useMatchState';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Words} from '../common/Words';
import {RivalChip, type Standing} from './RivalChip';

/** The width of a chip without words, and what a name or "disconnected" adds. */
const BARE_CHIP = 68;
const NAME = 40;
const DISCONNECTED = 92;

function standingOf(
  rival: Player,
  state: GameState,
  {profileIds}: Match,
): Standing {
  if (rival.presence === 'disconnected') {
    return 'away';
  }
  if (rival.boardId === state.game.winnerId) {
    return 'winner';
  }
  return profileIds.some(id => playerOf(state, id).boardId === rival.boardId)
    ? 'teammate'
    : 'rival';
}

interface RivalStripProps {
  match: Match;
  /** Shown in place of the rivals, whose progress is then out of date. */
  trouble?: string;
}

/** How far the players on other devices have come. */
export function RivalStrip({match, trouble}: RivalStripProps): ReactElement {
  const {t} = useTranslation();
  const {width} = useScreenSize();
  const state = useMatchState(match, whole => whole);
  useAnnouncement(trouble);

  if (trouble) {
    return (
      <View role="status" style={[styles.strip, styles.trouble]}>
        <WifiOff size={18} color={COLORS.ink} strokeWidth={2.5} />
        <Words
          variant="caption"
          color={COLORS.ink}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.message}>
          {trouble}
        </Words>
      </View>
    );
  }

  const rivals = contestants(state).filter(
    ({profileId}) => !match.profileIds.includes(profileId),
  );
  const away = rivals.filter(
    ({presence}) => presence === 'disconnected',
  ).length;
  const spare =
    width - 2 * SPACE.sm - rivals.length * BARE_CHIP - away * DISCONNECTED;
  return (
    <View
      role="group"
      aria-label={t('together.rivals.title')}
      style={styles.strip}>
      {rivals.map(rival => {
        const standing = standingOf(rival, state, match);
        return (
          <RivalChip
            key={rival.profileId}
            name={rival.name}
            avatar={rival.avatar}
            placed={boardOf(state, rival.profileId).placed.length}
            standing={standing}
            teamColor={state.teams.find(({id}) => id === rival.teamId)?.color}
            worded={
              spare >= (standing === 'away' ? 0 : (rivals.length - away) * NAME)
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // All the height that a small phone's game screen has left.
  strip: {
    height: 32,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  trouble: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.sky,
  },
  message: {flexShrink: 1},
});
