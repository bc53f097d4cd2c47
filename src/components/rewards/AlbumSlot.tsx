import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import type {Sticker} from '../../types/sticker';
import type {Tangram} from '../../types/tangram';
import {SnugWords} from '../common/SnugWords';
import {Springy} from '../common/Springy';
import {useSurfaceColors} from '../common/surface';
import {FigureArt} from '../puzzle/FigureArt';
import {StickerArt} from './StickerArt';

const GHOST = '#776DB0';

interface AlbumSlotProps {
  tangram: Tangram;
  sticker?: Sticker;
  width: number;
  onPress(): void;
}

/** A sticker stuck in a little askew, or the dashed place that waits for it. */
export function AlbumSlot({
  tangram,
  sticker,
  width,
  onPress,
}: AlbumSlotProps): ReactElement {
  const {t} = useTranslation();
  const {well, edge} = useSurfaceColors();
  const figure = useFigureName()(tangram);
  const size = Math.round(width * 0.84);
  const tilt = (tangram.id.length % 3) * 4 - 4;
  return (
    <Springy
      label={t(sticker ? 'rewards.album.sticker' : 'rewards.album.missing', {
        figure,
      })}
      onPress={onPress}
      style={[
        styles.slot,
        {width, backgroundColor: well, borderColor: edge},
        sticker && styles.filled,
      ]}>
      <View
        style={[
          styles.art,
          {height: size},
          sticker && {transform: [{rotate: `${tilt}deg`}]},
        ]}>
        {sticker ? (
          <StickerArt placed={sticker.placed} size={size} />
        ) : (
          <FigureArt
            placements={tangram.targets}
            look="silhouette"
            ink={GHOST}
            size={size * 0.76}
          />
        )}
      </View>
      <SnugWords
        room={width - SPACE.sm}
        variant="caption"
        centered
        style={styles.name}>
        {figure}
      </SnugWords>
    </Springy>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  filled: {
    borderStyle: 'solid',
    borderColor: COLORS.lilac,
    backgroundColor: COLORS.violet,
  },
  art: {justifyContent: 'center'},
  name: {marginTop: 2},
});
