import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ACCESSORIES,
  FACE_SHAPES,
  HAIR_COLORS,
  HAIRSTYLES,
  SKIN_TONES,
} from '../../config/avatars';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import type {Avatar} from '../../types/profile';
import {Chip} from '../common/Chip';
import {Portrait} from './Portrait';
import {Swatch} from './Swatch';

const COLUMNS = 5;
const GAP = 6;
const SMALL_PHONE_CARD = 294;

interface PartOption {
  label: string;
  value: number | string;
  swatch?: string;
}

const COLOR_NAMES = Object.keys(HAIR_COLORS) as (keyof typeof HAIR_COLORS)[];

const OPTIONS: Record<keyof Avatar, (t: TFunction) => PartOption[]> = {
  shape: t =>
    FACE_SHAPES.map((name, value) => ({
      value,
      label: t(`profile.avatar.shape.${name}`),
    })),
  skin: t =>
    SKIN_TONES.map((swatch, value) => ({
      value,
      swatch,
      label: t('profile.avatar.skin', {number: value + 1}),
    })),
  hair: t =>
    HAIRSTYLES.map((name, value) => ({
      value,
      label: t(`profile.avatar.hair.${name}`),
    })),
  color: t =>
    COLOR_NAMES.map(name => ({
      value: HAIR_COLORS[name],
      swatch: HAIR_COLORS[name],
      label: t(`profile.avatar.color.${name}`),
    })),
  accessory: t =>
    ACCESSORIES.map((name, value) => ({
      value,
      label: t(`profile.avatar.accessory.${name}`),
    })),
};

interface AvatarOptionsProps {
  avatar: Avatar;
  part: keyof Avatar;
  onChange(avatar: Avatar): void;
}

/** Every choice for one part, each shown on the child's own avatar. */
export function AvatarOptions({
  avatar,
  part,
  onChange,
}: AvatarOptionsProps): ReactElement {
  const {t} = useTranslation();
  const [rowWidth, measure] = useMeasuredWidth(SMALL_PHONE_CARD);
  const width = Math.floor((rowWidth + GAP) / COLUMNS - GAP);
  return (
    <View
      role="radiogroup"
      aria-label={t(`profile.avatar.parts.${part}`)}
      onLayout={measure}
      style={styles.options}>
      {OPTIONS[part](t).map(({label, value, swatch}, position) => {
        const changed = {...avatar, [part]: value};
        // A hat would hide the hair being chosen.
        const bare = {...avatar, accessory: 0, [part]: value};
        return (
          <Chip
            key={position}
            label={label}
            chosen={avatar[part] === value}
            onPress={() => onChange(changed)}
            style={[styles.option, {width, height: width + 2}]}>
            {swatch ? (
              <Swatch color={swatch} size={width * 0.7} />
            ) : (
              <Portrait avatar={bare} size={width - 8} />
            )}
          </Chip>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  option: {paddingHorizontal: 0},
});
