import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import Star from 'lucide-react-native/icons/star';
import Sticker from 'lucide-react-native/icons/sticker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {OpenPlayer} from '../../storage';
import type {Profile} from '../../types/profile';
import {Card} from '../common/Card';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useStartSolo} from '../home/useStartSolo';
import {useScreens} from '../layout/navigation';
import {Portrait} from '../profile/Portrait';
import {GoalMeter} from './GoalMeter';

interface PlayerCardProps {
  profile: Profile;
  /** Undefined until it has been read. */
  player?: OpenPlayer;
}

export function PlayerCard({profile, player}: PlayerCardProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const startSolo = useStartSolo();
  const {landscape} = useScreenSize();
  const profileId = profile.id;
  const totals = [
    {name: 'score', Glyph: Star, color: COLORS.sun, count: profile.totalScore},
    {
      name: 'solved',
      Glyph: Shapes,
      color: COLORS.mint,
      count: player?.summary.totals.solved,
    },
    {
      name: 'stickers',
      Glyph: Sticker,
      color: COLORS.lilac,
      count: player?.stickers.length,
    },
  ] as const;
  return (
    <Card>
      <View style={styles.player}>
        <Portrait avatar={profile.avatar} size={landscape ? 140 : 104} />
        <View style={styles.totals}>
          {totals.map(({name, Glyph, color, count}) => (
            <View key={name} style={styles.total}>
              <View style={[styles.disc, {backgroundColor: color}]}>
                <Glyph size={18} color={COLORS.ink} strokeWidth={2.5} />
              </View>
              {count !== undefined && (
                <Words
                  variant={landscape ? 'title' : 'heading'}
                  style={styles.count}>
                  {t(`progress.totals.${name}`, {count})}
                </Words>
              )}
            </View>
          ))}
        </View>
      </View>
      <Pill
        big
        tone="sun"
        icon={Play}
        label={t('progress.play')}
        onPress={() => startSolo(profileId)}
      />
      <View style={styles.actions}>
        <Pill
          tone="lilac"
          icon={Sticker}
          label={t('progress.stickers')}
          onPress={() => screens.navigate('Stickers', {profileId})}
          style={styles.action}
        />
        <Pill
          icon={Pencil}
          label={t('progress.edit')}
          onPress={() => screens.navigate('ProfileEditor', {profileId})}
          style={styles.action}
        />
      </View>
      <GoalMeter profileId={profileId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  player: {flexDirection: 'row', alignItems: 'center', gap: SPACE.lg},
  totals: {flex: 1, gap: SPACE.sm},
  total: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  disc: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  action: {flexGrow: 1, minWidth: '40%'},
});
