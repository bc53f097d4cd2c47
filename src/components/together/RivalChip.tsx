import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PIECE_COUNT} from '../../config/limits';
import {COLORS, MAX_TEXT_SCALE, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Avatar} from '../../types/profile';
import {useSurfaceColors} from '../common/surface';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';

const MARKS = {
  rival: undefined,
  teammate: {Glyph: Heart, ground: COLORS.white},
  winner: {Glyph: Crown, ground: COLORS.sun},
  away: {Glyph: WifiOff, ground: COLORS.mist},
};
export type Standing = keyof typeof MARKS;

export const CHIP_SIZES = {
  tight: {face: 22, variant: 'caption', mostScale: 1},
  usual: {face: 28, variant: 'caption', mostScale: MAX_TEXT_SCALE},
  roomy: {face: 40, variant: 'strong', mostScale: 1.15},
} as const;

export interface Rival {
  profileId: string;
  name: string;
  avatar: Avatar;
  placed: number;
  standing: Standing;
  teamColor?: string;
}

interface RivalChipProps extends Rival {
  size: keyof typeof CHIP_SIZES;
  /** There is room for the name, or for "disconnected". */
  worded: boolean;
}

export const RivalChip = memo(function Chip({
  name,
  avatar,
  placed,
  standing,
  teamColor,
  size,
  worded,
}: RivalChipProps): ReactElement {
  const {t} = useTranslation();
  const {edge} = useSurfaceColors();
  const {face, variant, mostScale} = CHIP_SIZES[size];
  const mark = MARKS[standing];
  const away = standing === 'away';
  const label = t(`together.rivals.${standing}`, {name, placed});
  useAnnouncement(standing === 'winner' ? label : undefined);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.chip,
        away && worded && styles.wide,
        {borderColor: teamColor ?? edge},
      ]}>
      <View
        style={[
          styles.progress,
          {
            right: `${100 - (100 * placed) / PIECE_COUNT}%`,
            backgroundColor: teamColor ?? COLORS.mint,
          },
        ]}
      />
      <View style={away && styles.faded}>
        <Portrait avatar={avatar} size={face} />
      </View>
      {mark && (
        <View
          style={[
            styles.mark,
            {left: face - 12, backgroundColor: mark.ground},
          ]}>
          <mark.Glyph size={11} color={COLORS.ink} strokeWidth={3} />
        </View>
      )}
      {worded && (
        <Words
          variant={variant}
          maxFontSizeMultiplier={mostScale}
          numberOfLines={1}
          style={styles.name}>
          {away ? t('together.rivals.disconnected') : name}
        </Words>
      )}
      <Words
        variant={variant}
        maxFontSizeMultiplier={worded ? mostScale : 1}
        style={[styles.count, size === 'tight' && styles.close]}>
        {t('together.rivals.count', {placed})}
      </Words>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 64,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    backgroundColor: COLORS.night,
  },
  wide: {flexGrow: 0, flexBasis: 'auto'},
  progress: {position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.35},
  faded: {opacity: 0.45},
  mark: {
    position: 'absolute',
    bottom: 0,
    padding: 2,
    borderRadius: RADIUS.pill,
  },
  name: {flexShrink: 1, marginHorizontal: 6},
  count: {marginLeft: 'auto', marginRight: SPACE.xs + 2},
  close: {marginRight: 2},
});
