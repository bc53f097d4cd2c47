import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Scene} from '../../config/scenes';
import {MotifArt} from './MotifArt';

const HEIGHT = 300;

/** [x from the middle, size], nearest the middle first. A phone sees about ±200. */
const SPOTS = {
  far: [
    [-70, 44],
    [130, 34],
    [-280, 32],
    [340, 42],
    [-490, 40],
    [540, 30],
  ],
  near: [
    [-140, 22],
    [155, 24],
    [-45, 13],
    [65, 16],
    [-260, 19],
    [275, 17],
    [-385, 26],
    [400, 25],
    [-520, 18],
    [530, 21],
  ],
};

const BASE_LINES = {far: 272, near: 268};

interface LandscapeProps {
  scene: Scene;
  width: number;
  height: number;
}

/** The still scenery along the bottom of its parent. A wider one shows more of it. */
export const Landscape = memo(function Land({
  scene,
  width,
  height,
}: LandscapeProps): ReactElement {
  const reach = ((width / height) * HEIGHT) / 2;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-reach} 0 ${2 * reach} ${HEIGHT}`}
      style={styles.bottom}>
      {(['far', 'near'] as const).map(depth =>
        SPOTS[depth].map(
          ([x, size], turn) =>
            Math.abs(x) - 4 * size < reach && (
              <MotifArt
                key={x}
                layer={scene[depth]}
                turn={turn}
                glint={scene.glint}
                transform={`translate(${x} ${BASE_LINES[depth]}) scale(${size})`}
              />
            ),
        ),
      )}
      <Path
        d="M-900 301V250L-420 266L-200 254L20 268L240 252L480 266L900 250V301Z"
        fill={scene.ground}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  bottom: {position: 'absolute', left: 0, bottom: 0},
});
