import Music from 'lucide-react-native/icons/music';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCues} from '../../hooks/useCues';
import {useServices} from '../../hooks/useServices';
import {Card} from '../common/Card';
import {ToggleRow} from '../common/ToggleRow';
import {usePreference} from './usePreference';

export function SoundCard(): ReactElement {
  const {t} = useTranslation();
  const {canVibrate} = useServices();
  const cues = useCues();
  const sound = usePreference('sound');
  const haptics = usePreference('haptics');
  return (
    <Card paper icon={Music} title={t('settings.feel.title')}>
      <ToggleRow
        {...sound}
        icon={Volume2}
        label={t('settings.feel.sound')}
        hint={t('settings.feel.soundHint')}
      />
      {canVibrate && (
        <ToggleRow
          icon={Vibrate}
          label={t('settings.feel.haptics')}
          hint={t('settings.feel.hapticsHint')}
          value={haptics.value}
          onChange={on => {
            haptics.onChange(on);
            cues.haptic('snap');
          }}
        />
      )}
    </Card>
  );
}
