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
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Words} from '../common/Words';
import {AwayChip} from './AwayChip';
import {CHIP_SIZES, RivalChip, type Rival, type Standing} from './RivalChip';

/** The width that a count, a name or "disconnected" adds to a chip's face. */
const COUNT = 40;
const NAME = {usual: 40, roomy: 56};
const DISCONNECTED = 110;
/** The least that a face and a count take. */
const TIGHT_CHIP = 55;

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

function rivalsOf(state: GameState, match: Match): Rival[] {
  return contestants(state)
    .filter(({profileId}) => !match.profileIds.includes(profileId))
    .map(player => ({
      profileId: player.profileId,
      name: player.name,
      avatar: player.avatar,
      placed: boardOf(state, player.profileId).placed.length,
      standing: standingOf(player, state, match),
      teamColor: state.teams.find(({id}) => id === player.teamId)?.color,
    }));
}

interface RivalStripProps {
  match: Match;
  /** Shown in place of the rivals, whose progress is then out of date. */
  trouble?: string;
}

/** How far the players on other devices have come. */
export function RivalStrip({match, trouble}: RivalStripProps): ReactElement {
  const {t} = useTranslation();
  const screen = useScreenSize();
  const [width, measure] = useMeasuredWidth(screen.width - 2 * SPACE.sm);
  // A phone, or a tablet that two share, has no height to spare.
  const usualSize =
    screen.tablet && match.profileIds.length < 2 ? 'roomy' : 'usual';
  const height = CHIP_SIZES[usualSize].face + SPACE.xs;
  const state = useMatchState(match, whole => whole);
  useAnnouncement(trouble);

  if (trouble) {
    return (
      <View
        role="status"
        onLayout={measure}
        style={[styles.strip, styles.trouble, {height}]}>
        <WifiOff size={18} color={COLORS.ink} strokeWidth={2.5} />
        <Words
          variant={CHIP_SIZES[usualSize].variant}
          color={COLORS.ink}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.message}>
          {trouble}
        </Words>
      </View>
    );
  }

  const rivals = rivalsOf(state, match);
  const present = rivals.filter(({standing}) => standing !== 'away');
  const away = rivals.filter(({standing}) => standing === 'away');
  const bare = CHIP_SIZES[usualSize].face + COUNT;
  const spare = width - rivals.length * bare - away.length * DISCONNECTED;
  const crowded = spare < 0 && away.length > 0;
  const shared = away.length * CHIP_SIZES.tight.face + DISCONNECTED;
  const tight = crowded && width < present.length * bare + shared;
  return (
    <View
      role="group"
      aria-label={t('together.rivals.title')}
      onLayout={measure}
      style={[styles.strip, {height}]}>
      {(crowded ? present : rivals).map(rival => (
        <RivalChip
          key={rival.profileId}
          {...rival}
          size={tight ? 'tight' : usualSize}
          worded={
            rival.standing === 'away' ||
            spare >= present.length * NAME[usualSize]
          }
        />
      ))}
      {crowded && (
        <AwayChip rivals={away} room={width - present.length * TIGHT_CHIP} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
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
