import {memo, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import poses from '../../config/mascotPoses.json';
import {useComfort} from '../../hooks/useComfort';
import {useSway} from '../../hooks/useSway';
import type {Placement} from '../../types/tangram';
import {TileArt} from '../puzzle/TileArt';
import {centroidOf} from '../../tangram/pieces';
import {centredOn} from '../../tangram/poses';
import {CatFace} from './CatFace';
import {footingOf, GlidingTile, spanOf} from './GlidingTile';

export type CatPose = keyof typeof poses;

const POSES = poses as Record<CatPose, Placement[]>;

/** One scale for every pose, so the pieces keep their size as they move. */
const SPAN = Math.max(...Object.values(POSES).map(spanOf));

const MOODS = {
  sit: 'awake',
  greet: 'awake',
  think: 'awake',
  point: 'awake',
  cheer: 'happy',
  rest: 'asleep',
} as const;

const BREATH = {
  from: {transform: [{rotate: '-1.5deg'}]},
  to: {transform: [{rotate: '1.5deg'}]},
};

/** The cat arrives sitting, so that a child sees it rearrange itself. */
const ARRIVAL_MS = 350;

interface TangramCatProps {
  pose: CatPose;
  size: number;
}

export const TangramCat = memo(function Cat({
  pose,
  size,
}: TangramCatProps): ReactElement {
  const [arrived, setArrived] = useState(useComfort().reducedMotion);
  const breath = useSway(BREATH, 1800);
  useEffect(() => {
    const timer = setTimeout(() => setArrived(true), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  const shown = arrived ? pose : 'sit';
  const footing = footingOf(POSES[shown], size, SPAN);
  const head = POSES[shown].find(({piece}) => piece === 'square')!;
  return (
    <Animated.View
      aria-hidden
      style={[styles.cat, {width: size, height: size}, breath]}>
      {POSES[shown].map((placement, order) => (
        <GlidingTile key={order} placement={placement} footing={footing}>
          <TileArt pose={placement} unit={footing.unit} />
        </GlidingTile>
      ))}
      <GlidingTile
        placement={centredOn(
          {...head, rotation: 0, flipped: false},
          centroidOf(head),
        )}
        footing={footing}>
        <CatFace unit={footing.unit} mood={MOODS[shown]} />
      </GlidingTile>
    </Animated.View>
  );
});

const styles = StyleSheet.create({cat: {pointerEvents: 'none'}});
