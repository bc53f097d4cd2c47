import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {SCENES} from '../../config/scenes';
import {COLORS} from '../../config/tokens';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useServices} from '../../hooks/useServices';
import {SCENE_IDS, type SceneId} from '../../types/profile';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Landscape} from './Landscape';
import {MotifArt} from './MotifArt';

const PER_ROW = 5;
const GAP = 6;

/** A chip's padding and border, on both sides. */
const CHIP_FRAME = 8;
const NARROWEST_ROW = 280;
const TALLEST_PICTURE = 84;

interface SceneChooserProps {
  scene: SceneId;
  onChange(change: {scene: SceneId}): void;
}

export const SceneChooser = memo(function Chooser({
  scene: chosen,
  onChange,
}: SceneChooserProps): ReactElement {
  const {t} = useTranslation();
  const {Gradient} = useServices();
  const [row, measure] = useMeasuredWidth(NARROWEST_ROW);
  const width = Math.floor((row + GAP) / PER_ROW) - GAP - CHIP_FRAME;
  const height = Math.min(1.5 * width, TALLEST_PICTURE);
  const title = t('profile.scene.title', {scene: t(`profile.scene.${chosen}`)});
  return (
    <Card paper icon={MountainSnow} title={title}>
      <View
        role="radiogroup"
        aria-label={title}
        onLayout={measure}
        style={styles.scenes}>
        {SCENE_IDS.map(scene => (
          <Chip
            key={scene}
            label={t(`profile.scene.${scene}`)}
            chosen={scene === chosen}
            onPress={() => onChange({scene})}
            style={styles.chip}>
            <View style={[styles.picture, {width, height}]}>
              <Gradient
                colors={SCENES[scene].sky}
                style={StyleSheet.absoluteFill}
              />
              <Landscape
                scene={SCENES[scene]}
                width={width}
                height={0.74 * width}
              />
              <Svg
                aria-hidden
                width={width}
                height={width}
                viewBox="-4 -6.8 8 8"
                style={styles.emblem}>
                <MotifArt
                  layer={{
                    motifs: [SCENES[scene].emblem],
                    lit: COLORS.white,
                    shaded: COLORS.sun,
                  }}
                  turn={0}
                  glint={COLORS.berry}
                />
              </Svg>
            </View>
          </Chip>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  scenes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  chip: {paddingHorizontal: 2, paddingVertical: 2},
  emblem: {position: 'absolute'},
  picture: {borderRadius: 12, overflow: 'hidden'},
});
