import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useAdultGate} from '../../hooks/useAdultGate';
import {useStored} from '../../hooks/useAppStore';
import {useProfilesByName} from '../../hooks/useProfilesByName';
import {useSafePadding} from '../../hooks/useSafePadding';
import {useScene} from '../../hooks/useScene';
import {useScreenSize} from '../../hooks/useScreenSize';
import {PinResetNotice, usePinLapse} from '../adults/PinResetNotice';
import {hasSaveTrouble, SaveTroubleNotice} from '../backup/SaveTroubleNotice';
import {EmptyState} from '../common/EmptyState';
import {Pill} from '../common/Pill';
import {RoundButton} from '../common/RoundButton';
import {Words} from '../common/Words';
import {useScreens} from '../layout/navigation';
import {PAGE_GUTTER} from '../layout/Page';
import {areFewPlayers} from '../profile/fitPlayers';
import {ProfileGrid} from '../profile/ProfileGrid';
import {Greeting} from './Greeting';
import {PlayButtons} from './PlayButtons';
import {Wordmark} from './Wordmark';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const askAdult = useAdultGate();
  const profiles = useProfilesByName();
  const {tablet, landscape} = useScreenSize();
  const safePadding = useSafePadding();
  const troubled = useStored(({trouble}) => hasSaveTrouble(trouble));
  const resetting = usePinLapse() !== undefined;
  useScene();

  const beside = tablet && landscape && profiles.length > 0;
  // A phone has room above the players for a notice or the cat, not both.
  const roomForCat =
    areFewPlayers(profiles.length, tablet) &&
    (tablet || !(troubled || resetting));
  const greeting = <Greeting words={t('home.tagline')} />;
  const newProfile = {
    icon: Plus,
    label: t('home.newProfile'),
    onPress: () => screens.navigate('ProfileEditor'),
  };
  return (
    <View style={[styles.fill, safePadding]}>
      <View style={[styles.row, styles.bar]}>
        <View style={styles.fill}>
          <Wordmark size={tablet ? 48 : 36} />
        </View>
        <RoundButton
          icon={GraduationCap}
          label={t('home.adults')}
          onPress={() => askAdult(() => screens.navigate('Adults'))}
        />
        <RoundButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => screens.navigate('Settings')}
        />
      </View>
      <View style={[styles.fill, beside && styles.beside]}>
        <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
          <SaveTroubleNotice />
          <PinResetNotice />
          {profiles.length === 0 ? (
            <EmptyState
              pose="greet"
              title={t('home.welcome')}
              message={t('home.firstProfile')}>
              <Pill big tone="sun" {...newProfile} />
            </EmptyState>
          ) : (
            <View style={[styles.players, profiles.length <= 2 && styles.pair]}>
              {!beside && roomForCat && greeting}
              <View style={styles.row}>
                <Words variant="title" role="heading" style={styles.grow}>
                  {t('home.players')}
                </Words>
                <Pill {...newProfile} style={styles.shrink} />
              </View>
              <ProfileGrid
                profiles={profiles}
                onPress={({id}) =>
                  screens.navigate('ProfileDetail', {profileId: id})
                }
              />
            </View>
          )}
        </ScrollView>
        <View style={beside && styles.side}>
          {beside && greeting}
          <PlayButtons profiles={profiles} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  bar: {paddingHorizontal: PAGE_GUTTER, paddingVertical: SPACE.sm},
  beside: {flexDirection: 'row'},
  side: {width: 400, justifyContent: 'center', paddingBottom: SPACE.xl},
  players: {gap: SPACE.md},
  // As wide as two tiles, so that the heading stays with them.
  pair: {width: '100%', maxWidth: 488, alignSelf: 'center'},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: SPACE.sm,
  },
});
