import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {SCENES} from '../../config/scenes';
import {COLORS} from '../../config/tokens';
import {useServices} from '../../hooks/useServices';
import {SCENE_IDS, type SceneId} from '../../types/profile';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Landscape} from './Landscape';
import {MotifArt} from './MotifArt';

const WIDTH = 46;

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
  const title = t('profile.scene.title', {scene: t(`profile.scene.${chosen}`)});
  return (
    <Card paper icon={MountainSnow} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.scenes}>
        {SCENE_IDS.map(scene => (
          <Chip
            key={scene}
            label={t(`profile.scene.${scene}`)}
            chosen={scene === chosen}
            onPress={() => onChange({scene})}
            style={styles.chip}>
            <View style={styles.picture}>
              <Gradient
                colors={SCENES[scene].sky}
                style={StyleSheet.absoluteFill}
              />
              <Landscape scene={SCENES[scene]} width={WIDTH} height={34} />
              <Svg
                aria-hidden
                width={WIDTH}
                height={WIDTH}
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
    // Two rows of five on any screen.
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  chip: {paddingHorizontal: 2, paddingVertical: 2},
  emblem: {position: 'absolute'},
  picture: {width: WIDTH, height: 68, borderRadius: 12, overflow: 'hidden'},
});
