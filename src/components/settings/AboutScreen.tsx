import ScrollText from 'lucide-react-native/icons/scroll-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {Wordmark} from '../home/Wordmark';
import {Columns} from '../layout/Columns';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {TangramCat} from '../scenery/TangramCat';
import {PrivacyCard} from './PrivacyCard';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const {tablet, landscape} = useScreenSize();
  const tabletCat = landscape ? 320 : 200;
  return (
    <Page centered title={t('settings.about.title')}>
      <Columns
        short
        first={
          <View style={styles.introduction}>
            <TangramCat pose="greet" size={tablet ? tabletCat : 112} />
            <Wordmark size={tablet ? 56 : 36} />
            <Words centered>{t('settings.about.tagline')}</Words>
            <Words variant="caption" soft>
              {t('settings.about.version', {version})}
            </Words>
          </View>
        }
        second={
          <>
            <PrivacyCard />
            <Pill
              icon={ScrollText}
              label={t('settings.licences.title')}
              onPress={() => screens.navigate('Licences')}
            />
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: SPACE.xs},
});
