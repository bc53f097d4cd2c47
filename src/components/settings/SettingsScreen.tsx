import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {Columns} from '../layout/Columns';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {ComfortCard} from './ComfortCard';
import {LanguageCard} from './LanguageCard';
import {SoundCard} from './SoundCard';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    <Page title={t('settings.title')}>
      <Words variant="caption" centered>
        {t('settings.shared')}
      </Words>
      <Columns
        short
        first={
          <>
            <SoundCard />
            <ComfortCard />
          </>
        }
        second={
          <>
            <LanguageCard />
            <Pill
              icon={ShieldCheck}
              label={t('settings.about.open')}
              onPress={() => screens.navigate('About')}
            />
          </>
        }
      />
    </Page>
  );
}
