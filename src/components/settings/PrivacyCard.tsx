import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tablet from 'lucide-react-native/icons/tablet';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {Card} from '../common/Card';
import {Words} from '../common/Words';

const PROMISES = [
  {id: 'nothing', Glyph: EyeOff, color: COLORS.sun},
  {id: 'device', Glyph: Tablet, color: COLORS.mint},
  {id: 'together', Glyph: Wifi, color: COLORS.sky},
  {id: 'sharing', Glyph: Send, color: COLORS.lilac},
] as const;

export function PrivacyCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card paper icon={ShieldCheck} title={t('settings.privacy.title')}>
      {PROMISES.map(({id, Glyph, color}) => (
        <View key={id} style={styles.promise}>
          <View style={[styles.tile, {backgroundColor: color}]}>
            <Glyph size={22} color={COLORS.ink} strokeWidth={2.5} />
          </View>
          <View style={styles.words}>
            <Words variant="strong">{t(`settings.privacy.${id}.title`)}</Words>
            <Words soft>{t(`settings.privacy.${id}.detail`)}</Words>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  tile: {padding: SPACE.sm, borderRadius: RADIUS.sm},
  words: {flex: 1, gap: 2},
});
