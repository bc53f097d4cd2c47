import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE, TOUCH_SIZE} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {Placement} from '../../types/tangram';
import {Words} from '../common/Words';
import {StickerArt} from '../rewards/StickerArt';
import {PlayerBar} from './PlayerBar';

interface FinishedPanelProps {
  placed: readonly Placement[];
  size: Size;
  onLeave(): void;
}

/** The half of a child who has finished, while the other plays on. */
export function FinishedPanel({
  placed,
  size,
  onLeave,
}: FinishedPanelProps): ReactElement {
  const {t} = useTranslation();
  const roomy = useScreenSize().tablet;
  return (
    <>
      <PlayerBar onLeave={onLeave} />
      <View style={styles.middle}>
        <StickerArt
          placed={placed}
          size={Math.min(size.width * 0.42, (size.height - TOUCH_SIZE) * 0.8)}
        />
        <View style={styles.words}>
          <Words variant={roomy ? 'hero' : 'title'}>
            {t('game.finished.title')}
          </Words>
          <Words variant={roomy ? 'heading' : 'body'} soft>
            {t('game.finished.message')}
          </Words>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.sm,
  },
  words: {flexShrink: 1, maxWidth: 360, gap: SPACE.xs},
});
