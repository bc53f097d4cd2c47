import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import {scoreOf} from '../../game';
import {useComfort} from '../../hooks/useComfort';
import {useMatchState} from '../../hooks/useMatchState';
import {RoundButton} from '../common/RoundButton';
import {useSurfaceColors} from '../common/surface';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {Pulse} from '../puzzle/Pulse';
import {PieceMeter} from './PieceMeter';
import {usePieces, useSide} from './side';

function Score(): ReactElement {
  const {t} = useTranslation();
  const {match, profile} = useSide();
  const score = useMatchState(match, state => scoreOf(state, profile.id));
  return (
    <Words
      testID="score"
      variant="heading"
      accessibilityLabel={t('game.points', {count: score})}
      style={styles.score}>
      {score}
    </Words>
  );
}

function OwnPieces(): ReactElement {
  return <PieceMeter {...usePieces()} />;
}

function BuildCue(): ReactElement {
  const {t} = useTranslation();
  return (
    <Pulse>
      <Words
        variant="title"
        color={COLORS.sun}
        allowFontScaling={false}
        style={styles.cue}>
        {t('game.allPieces')}
      </Words>
    </Pulse>
  );
}

interface PlayerBarProps {
  /** A few words over the piece meter. */
  note?: string;
  /** Every piece is earned, and the meter gives way to a call to place them. */
  timeToBuild?: boolean;
  /** Takes the place of the piece meter, on the side of the playing hand. */
  toggle?: ReactNode;
  onLeave(): void;
}

export const PlayerBar = memo(function Bar({
  note,
  timeToBuild,
  toggle,
  onLeave,
}: PlayerBarProps): ReactElement {
  const {t} = useTranslation();
  const {profile} = useSide();
  const {leftHanded} = useComfort();
  const {well} = useSurfaceColors();
  return (
    <View style={styles.bar}>
      <RoundButton icon={X} label={t('game.leave')} onPress={onLeave} />
      {leftHanded && toggle}
      <View style={[styles.plate, {backgroundColor: well}]}>
        <Portrait avatar={profile.avatar} size={40} />
        <View style={styles.who}>
          <Words
            variant="caption"
            role="heading"
            soft
            numberOfLines={1}
            style={styles.small}>
            {profile.name}
          </Words>
          <View style={styles.points}>
            <Star size={16} color={COLORS.sun} fill={COLORS.sun} />
            <Score />
          </View>
        </View>
        <View style={styles.progress}>
          {note !== undefined && (
            <Words
              variant="strong"
              color={COLORS.sun}
              numberOfLines={1}
              style={styles.score}>
              {note}
            </Words>
          )}
          {timeToBuild ? <BuildCue /> : !toggle && <OwnPieces />}
        </View>
      </View>
      {!leftHanded && toggle}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: SPACE.xs, height: TOUCH_SIZE},
  plate: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  who: {flex: 1, marginHorizontal: 6},
  points: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  // Two lines still fit the bar at the largest text size.
  small: {lineHeight: 16},
  score: {lineHeight: 20},
  cue: {fontSize: 22},
  progress: {alignItems: 'flex-end', paddingRight: SPACE.xs},
});
