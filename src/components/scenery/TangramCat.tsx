import {memo, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import poses from '../../config/mascotPoses.json';
import {useComfort} from '../../hooks/useComfort';
import {useSway} from '../../hooks/useSway';
import type {PieceKind, Placement} from '../../types/tangram';
import {TileArt} from '../puzzle/TileArt';
import {centroidOf, type Point} from '../../tangram/pieces';
import {centredOn} from '../../tangram/poses';
import {CatFace} from './CatFace';
import {footingOf, GlidingTile, spanOf, type Footing} from './GlidingTile';

export type CatPose = keyof typeof poses;

const POSES = poses as Record<CatPose, Placement[]>;

/** The head and ears are drawn larger, so that the face reads at any size. */
const HEAD_SCALE = 1.55;
const HEAD_PIECES: readonly PieceKind[] = ['square', 'smallTri'];
const HEAD_ROOM = 1.5 * Math.SQRT2 * (HEAD_SCALE - 1);

/** One scale for every pose, so the pieces keep their size as they move. */
const SPAN = Math.max(...Object.values(POSES).map(spanOf)) + HEAD_ROOM;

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

/** The head grows about its chin, so it stays on the body. */
function footingsOf(
  pieces: Placement[],
  face: Point,
  size: number,
): {body: Footing; head: Footing} {
  const {x, y, unit} = footingOf(pieces, size, SPAN);
  const lowered = y + (unit * HEAD_ROOM) / 2;
  const growth = unit * (HEAD_SCALE - 1);
  return {
    body: {x, y: lowered, unit},
    head: {
      x: x - growth * face.x,
      y: lowered - growth * (face.y + Math.SQRT1_2),
      unit: unit * HEAD_SCALE,
    },
  };
}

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
  const face = centroidOf(POSES[shown].find(({piece}) => piece === 'square')!);
  const {body, head} = footingsOf(POSES[shown], face, size);
  return (
    <Animated.View
      aria-hidden
      style={[styles.cat, {width: size, height: size}, breath]}>
      {POSES[shown].map((placement, order) => {
        const footing = HEAD_PIECES.includes(placement.piece) ? head : body;
        return (
          <GlidingTile key={order} placement={placement} footing={footing}>
            <TileArt pose={placement} unit={footing.unit} />
          </GlidingTile>
        );
      })}
      <GlidingTile
        placement={centredOn(
          {piece: 'square', rotation: 0, flipped: false},
          face,
        )}
        footing={head}>
        <CatFace unit={head.unit} mood={MOODS[shown]} />
      </GlidingTile>
    </Animated.View>
  );
});

const styles = StyleSheet.create({cat: {pointerEvents: 'none'}});
