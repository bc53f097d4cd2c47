import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {LANGUAGES, type Language} from '../../types/preferences';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {usePreference} from './usePreference';

/** Never translated, so a child who picks the wrong one finds the way back. */
const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
};

export function LanguageCard(): ReactElement {
  const {t} = useTranslation();
  const {value, onChange} = usePreference('language');
  const title = t('settings.language');
  return (
    <Card paper icon={Languages} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        <Chip
          label={t('settings.sameAsDevice')}
          chosen={value === 'system'}
          onPress={() => onChange('system')}
          style={styles.whole}
        />
        {LANGUAGES.map(language => (
          <Chip
            key={language}
            label={OWN_NAMES[language]}
            accessibilityLanguage={language}
            chosen={value === language}
            onPress={() => onChange(language)}
            style={styles.half}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  whole: {width: '100%'},
  half: {flexBasis: '40%', flexGrow: 1},
});
