import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type {Scene} from '../../config/scenes';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSway} from '../../hooks/useSway';
import {MotifArt} from './MotifArt';

/** [left %, top %, size] */
type Spot = [number, number, number];

const DRIFTERS: Spot[] = [
  [72, 10, 104],
  [-2, 20, 110],
  [76, 42, 92],
  [6, 52, 72],
  [66, 27, 52],
];
const SPARKS: Spot[] = [
  [8, 12, 5],
  [62, 17, 4],
  [95, 30, 6],
  [2, 42, 4],
  [34, 33, 5],
  [55, 56, 4],
  [90, 62, 5],
  [22, 66, 4],
];

const WIND = {
  from: {transform: [{translateX: -14}]},
  to: {transform: [{translateX: 14}]},
};
const BOB = {
  from: {transform: [{translateY: 0}]},
  to: {transform: [{translateY: -8}]},
};
const TWINKLE = {from: {opacity: 0.7}, to: {opacity: 0.1}};

interface SkyProps {
  scene: Scene;
  calm: boolean;
}

interface SkyThingProps {
  scene: Scene;
  spot: Spot;
  turn: number;
}

function Drifter({
  scene,
  spot: [left, top, size],
  turn,
  calm,
}: SkyThingProps & SkyProps): ReactElement {
  const width = size * (useScreenSize().tablet ? 1.5 : 1);
  const bob = useSway(BOB, 3500 + 650 * turn);
  return (
    <Animated.View
      style={[styles.thing, {left: `${left}%`, top: `${top}%`}, !calm && bob]}>
      <Svg width={width} height={width * 0.75} viewBox="-4 -5 8 6">
        <MotifArt layer={scene.drifting} turn={turn} glint={scene.glint} />
      </Svg>
    </Animated.View>
  );
}

function Spark({
  scene,
  spot: [left, top, size],
  turn,
}: SkyThingProps): ReactElement {
  const twinkle = useSway(TWINKLE, 2200 + 370 * turn);
  return (
    <Animated.View
      style={[
        styles.spark,
        {
          left: `${left}%`,
          top: `${top}%`,
          width: size,
          height: size,
          backgroundColor: scene.glint,
        },
        twinkle,
      ]}
    />
  );
}

/** A calm sky is one moving view, which leaves the frame to the game. */
export function Sky({scene, calm}: SkyProps): ReactElement {
  const wind = useSway(WIND, 9000);
  return (
    <>
      {!calm &&
        SPARKS.map((spot, turn) => (
          <Spark key={turn} scene={scene} spot={spot} turn={turn} />
        ))}
      <Animated.View style={[StyleSheet.absoluteFill, wind]}>
        {DRIFTERS.map((spot, turn) => (
          <Drifter
            key={turn}
            scene={scene}
            calm={calm}
            spot={spot}
            turn={turn}
          />
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  thing: {position: 'absolute'},
  spark: {position: 'absolute', opacity: 0.5, transform: [{rotate: '45deg'}]},
});
