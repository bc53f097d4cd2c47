import Play from 'lucide-react-native/icons/play';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import type {Profile} from '../../types/profile';
import {Pill} from '../common/Pill';
import {Springy} from '../common/Springy';
import {useTone, type Icon, type Tone} from '../common/tones';
import {Words} from '../common/Words';
import {useScreens} from '../layout/navigation';
import {useStartSolo} from './useStartSolo';

interface WayProps {
  label: string;
  icon: Icon;
  tone: Tone;
  onPress(): void;
}

function Way({label, icon: Glyph, tone, onPress}: WayProps): ReactElement {
  const {face, ink} = useTone(tone);
  return (
    <Springy label={label} onPress={onPress} style={[styles.way, face]}>
      <Glyph size={26} color={ink} strokeWidth={2.5} />
      <View style={styles.caption}>
        <Words variant="strong" color={ink} centered style={styles.label}>
          {label}
        </Words>
      </View>
    </Springy>
  );
}

interface PlayButtonsProps {
  profiles: readonly Profile[];
}

export function PlayButtons({profiles}: PlayButtonsProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const startSolo = useStartSolo();
  // Until there is a profile, making one is the screen's only bright button.
  const toned = (tone: Tone): Tone => (profiles.length > 0 ? tone : 'quiet');
  const playSolo = (): void => {
    if (profiles.length === 0) {
      screens.navigate('ProfileEditor');
    } else if (profiles.length === 1) {
      startSolo(profiles[0].id);
    } else {
      screens.navigate('WhoPlays');
    }
  };
  return (
    <View style={styles.buttons}>
      <Pill
        big={profiles.length > 0}
        tone={toned('sun')}
        icon={Play}
        label={t('home.playSolo')}
        onPress={playSolo}
      />
      <View style={styles.ways}>
        <Way
          tone={toned('sky')}
          icon={Users}
          label={t('home.playTogether')}
          onPress={() => screens.navigate('Together')}
        />
        <Way
          tone={toned('mint')}
          icon={Wifi}
          label={t('home.joinGame')}
          onPress={() => screens.navigate('Join')}
        />
        <Way
          tone={toned('coral')}
          icon={Ticket}
          label={t('home.activity')}
          onPress={() => screens.navigate('Activity')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  ways: {flexDirection: 'row', gap: SPACE.sm},
  way: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingHorizontal: 2,
    borderRadius: 20,
  },
  // The icons stay in a line when only some of the labels wrap.
  caption: {flexGrow: 1, maxWidth: '100%', justifyContent: 'center'},
  label: {fontSize: 14},
});
