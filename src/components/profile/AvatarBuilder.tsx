import Crown from 'lucide-react-native/icons/crown';
import Dices from 'lucide-react-native/icons/dices';
import Hand from 'lucide-react-native/icons/hand';
import Palette from 'lucide-react-native/icons/palette';
import Scissors from 'lucide-react-native/icons/scissors';
import UserRound from 'lucide-react-native/icons/user-round';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {randomAvatar} from '../../config/avatars';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Avatar} from '../../types/profile';
import {Pill} from '../common/Pill';
import {Springy} from '../common/Springy';
import type {Icon} from '../common/tones';
import {Words} from '../common/Words';
import {AvatarOptions} from './AvatarOptions';
import {Portrait} from './Portrait';

const TABS: [keyof Avatar, Icon][] = [
  ['shape', UserRound],
  ['skin', Hand],
  ['hair', Scissors],
  ['color', Palette],
  ['accessory', Crown],
];

/** Past this, five labels run into each other on a small phone. */
const TAB_TEXT_SCALE = 1.1;

interface AvatarBuilderProps {
  avatar: Avatar;
  onChange(change: {avatar: Avatar}): void;
}

export const AvatarBuilder = memo(function Builder({
  avatar,
  onChange,
}: AvatarBuilderProps): ReactElement {
  const {t} = useTranslation();
  const [openPart, setOpenPart] = useState<keyof Avatar>('hair');
  return (
    <>
      <View style={styles.preview}>
        <View accessible role="img" aria-label={t('profile.avatar.preview')}>
          <Portrait avatar={avatar} size={120} />
        </View>
        <Pill
          tone="sky"
          icon={Dices}
          label={t('profile.avatar.shuffle')}
          onPress={() => onChange({avatar: randomAvatar(Math.random)})}
          style={styles.shuffle}
        />
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(([part, Glyph]) => {
          const open = part === openPart;
          const color = open ? COLORS.white : COLORS.ink;
          const label = t(`profile.avatar.parts.${part}`);
          return (
            <Springy
              key={part}
              role="tab"
              aria-selected={open}
              label={label}
              onPress={() => setOpenPart(part)}
              style={[styles.tab, open && styles.openTab]}>
              <Glyph size={20} color={color} strokeWidth={2.25} />
              <Words
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={TAB_TEXT_SCALE}>
                {label}
              </Words>
            </Springy>
          );
        })}
      </View>
      <AvatarOptions
        avatar={avatar}
        part={openPart}
        onChange={changed => onChange({avatar: changed})}
      />
    </>
  );
});

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
  },
  shuffle: {flexShrink: 1},
  tabs: {
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.paperShade,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.md,
  },
  openTab: {backgroundColor: COLORS.violet},
});
