import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {SCENES} from '../../config/scenes';
import {COLORS} from '../../config/tokens';
import {useComfort} from '../../hooks/useComfort';
import type {Staging} from '../../hooks/useScene';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useServices} from '../../hooks/useServices';
import {useSway} from '../../hooks/useSway';
import {Landscape} from './Landscape';
import {Sky} from './Sky';

// The gradient is taller than the screen, so its glow rises and sinks.
const GLOW = {
  from: {transform: [{translateY: 0}]},
  to: {transform: [{translateY: 120}]},
};

export const Backdrop = memo(function Scenery({
  scene: id,
  calm,
}: Staging): ReactElement {
  const {Gradient} = useServices();
  const {highContrast} = useComfort();
  const {width, height} = useScreenSize();
  const glow = useSway(GLOW, 12_000, {resting: calm});
  const scene = SCENES[id];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {!highContrast && (
        <>
          <Animated.View style={[StyleSheet.absoluteFill, styles.tall, glow]}>
            <Gradient colors={scene.sky} style={StyleSheet.absoluteFill} />
          </Animated.View>
          <Sky scene={scene} calm={calm} />
          <Landscape
            scene={scene}
            width={width}
            height={Math.max(height * 0.4, width / 4)}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: COLORS.night,
  },
  tall: {top: -120},
});
