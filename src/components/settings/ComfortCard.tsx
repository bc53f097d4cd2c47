import Contrast from 'lucide-react-native/icons/contrast';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useComfort} from '../../hooks/useComfort';
import {Card} from '../common/Card';
import {OneChoice} from '../common/ChipGroup';
import {ToggleRow} from '../common/ToggleRow';
import {usePreference} from './usePreference';

export function ComfortCard(): ReactElement {
  const {t} = useTranslation();
  const {reducedMotion} = useComfort();
  const highContrast = usePreference('highContrast');
  const leftHanded = usePreference('leftHanded');
  const motion = usePreference('motion');
  return (
    <Card paper icon={Eye} title={t('settings.comfort.title')}>
      <ToggleRow
        {...highContrast}
        icon={Contrast}
        label={t('settings.comfort.highContrast')}
        hint={t('settings.comfort.highContrastHint')}
      />
      <ToggleRow
        {...leftHanded}
        icon={Hand}
        label={t('settings.comfort.leftHanded')}
        hint={t('settings.comfort.leftHandedHint')}
      />
      <OneChoice
        {...motion}
        label={t('settings.comfort.motion')}
        hint={
          reducedMotion
            ? t('settings.comfort.reducedHint')
            : t('settings.comfort.fullHint')
        }
        options={[
          {value: 'system', label: t('settings.sameAsDevice')},
          {value: 'reduced', label: t('settings.comfort.reduced')},
          {value: 'full', label: t('settings.comfort.full')},
        ]}
      />
    </Card>
  );
}
