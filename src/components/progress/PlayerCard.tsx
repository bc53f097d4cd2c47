import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import Star from 'lucide-react-native/icons/star';
import Sticker from 'lucide-react-native/icons/sticker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import {useTotalScore} from '../../hooks/useAppStore';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {Loaded} from '../../hooks/useStoreRead';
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
  player: Loaded<OpenPlayer | undefined>;
}

const DISC_SIZE = 30;

export function PlayerCard({profile, player}: PlayerCardProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const startSolo = useStartSolo();
  const {landscape} = useScreenSize();
  const profileId = profile.id;
  const score = useTotalScore(profileId);
  const totals = [
    {name: 'score', Glyph: Star, color: COLORS.sun, count: score},
    {
      name: 'solved',
      Glyph: Shapes,
      color: COLORS.mint,
      count: player.value?.summary.totals.solved,
    },
    {
      name: 'stickers',
      Glyph: Sticker,
      color: COLORS.lilac,
      count: player.value?.stickers.length,
    },
  ] as const;
  // A total that is on its way keeps its place, so that the others do not jump.
  const shown = totals.filter(
    ({count}) => count !== undefined || player.status === 'loading',
  );
  return (
    <Card>
      <View style={styles.player}>
        <Portrait avatar={profile.avatar} size={landscape ? 140 : 104} />
        <View role="list" style={styles.totals}>
          {shown.map(({name, Glyph, color, count}) => (
            <View key={name} role="listitem" style={styles.total}>
              {count !== undefined && (
                <>
                  <View style={[styles.disc, {backgroundColor: color}]}>
                    <Glyph size={18} color={COLORS.ink} strokeWidth={2.5} />
                  </View>
                  <Words
                    variant={landscape ? 'title' : 'heading'}
                    style={styles.count}>
                    {t(`progress.totals.${name}`, {count})}
                  </Words>
                </>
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
  total: {
    minHeight: DISC_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  action: {flexGrow: 1, minWidth: '40%'},
});
