import RadioTower from 'lucide-react-native/icons/radio-tower';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useWifiAddress} from '../../hooks/useWifi';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {SplitScreenArt, WifiArt} from './DeviceArt';

interface WayToPlayProps {
  way: 'here' | 'nearby';
  /** On a phone the picture gives way, so that a message needs no scrolling. */
  warns?: boolean;
  children: ReactNode;
}

function WayToPlay({way, warns, children}: WayToPlayProps): ReactElement {
  const {t} = useTranslation();
  const {width, height, tablet, landscape} = useScreenSize();
  const Art = way === 'here' ? SplitScreenArt : WifiArt;
  const artSize = landscape
    ? Math.min(width / 6.6, 170)
    : Math.min(height / (tablet ? 5.4 : 9), width / 4.2);
  return (
    <Card style={[tablet && styles.roomy, tablet && landscape && styles.half]}>
      {(tablet || !warns) && <Art size={artSize} />}
      <View style={styles.grow}>
        <Words variant="title" role="heading" centered>
          {t(`together.${way}.title`)}
        </Words>
        <Words soft centered>
          {t(`together.${way}.message`)}
        </Words>
      </View>
      {children}
    </Card>
  );
}

export function TogetherScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const {tablet, landscape} = useScreenSize();
  const beside = tablet && landscape;
  const wifiOff = useWifiAddress() === null;

  const here = (
    <WayToPlay way="here">
      <Pill
        tone="sun"
        icon={Rows2}
        label={t('together.here.action')}
        onPress={() => screens.navigate('SplitPlayers')}
      />
    </WayToPlay>
  );
  const nearby = (
    <WayToPlay way="nearby" warns={wifiOff}>
      {wifiOff ? (
        <>
          <Notice
            kind="warning"
            icon={WifiOff}
            message={t('together.wifiOff')}
          />
          <Words variant="caption" soft centered>
            {t('together.wifiOffHint')}
          </Words>
        </>
      ) : (
        <View style={styles.pair}>
          <Pill
            tone="sky"
            icon={RadioTower}
            label={t('together.nearby.action')}
            onPress={() => screens.navigate('HostPlayers')}
            style={styles.paired}
          />
          <Pill
            tone="mint"
            icon={Wifi}
            label={t('together.nearby.join')}
            onPress={() => screens.navigate('Join')}
            style={styles.paired}
          />
        </View>
      )}
    </WayToPlay>
  );

  return (
    <Page narrow={!beside} title={t('together.title')}>
      <View style={[styles.ways, beside && styles.beside]}>
        {here}
        {nearby}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  grow: {flexGrow: 1},
  paired: {flexGrow: 1, paddingHorizontal: SPACE.sm},
  ways: {gap: SPACE.lg, marginVertical: 'auto'},
  beside: {flexDirection: 'row'},
  half: {flex: 1},
  roomy: {paddingVertical: SPACE.xl, gap: SPACE.lg},
});
