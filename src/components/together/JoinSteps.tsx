import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {WifiArt} from './DeviceArt';

const STEPS = [1, 2, 3] as const;

/** How joining works, for a screen with room to say it. */
export function JoinSteps(): ReactElement {
  const {t} = useTranslation();
  const {landscape} = useScreenSize();
  return (
    <Card style={styles.card}>
      {landscape && <WifiArt size={104} />}
      <View role="list" style={styles.steps}>
        {STEPS.map(step => (
          <View key={step} accessible role="listitem" style={styles.step}>
            <View style={styles.number}>
              <Words variant="heading" color={COLORS.ink}>
                {step}
              </Words>
            </View>
            <Words style={styles.words}>{t(`together.join.step${step}`)}</Words>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'space-evenly'},
  steps: {gap: SPACE.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.sky,
  },
  words: {flex: 1},
});
