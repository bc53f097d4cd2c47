import Sticker from 'lucide-react-native/icons/sticker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {POINTS_PER_TANGRAM} from '../../../config/scoring';
import {COLORS, SPACE} from '../../../config/tokens';
import {useFigureName} from '../../../hooks/useFigureName';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Placement, Tangram} from '../../../types/tangram';
import {Card} from '../../common/Card';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {useScreens} from '../../layout/navigation';
import {FigureArt} from '../../puzzle/FigureArt';
import {StickerArt} from '../../rewards/StickerArt';

interface StickerPrizeProps {
  tangram: Tangram;
  profileId: string;
  placed: readonly Placement[];
  /** Whose it is, where two children share the summary. */
  name?: string;
  leadsToAlbum: boolean;
}

export function StickerPrize({
  tangram,
  profileId,
  placed,
  name,
  leadsToAlbum,
}: StickerPrizeProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const nameOf = useFigureName();
  const {width, tablet} = useScreenSize();
  return (
    <Card style={styles.prize}>
      <StickerArt
        placed={placed}
        size={Math.min(width * (tablet ? 0.19 : 0.36), 220)}
      />
      <View style={styles.words}>
        <Words variant="caption" soft>
          {name === undefined
            ? t('game.summary.sticker')
            : t('game.summary.stickerFor', {name})}
        </Words>
        <Words variant="title">{nameOf(tangram)}</Words>
        <Words variant="strong" color={COLORS.sun}>
          {t('game.summary.bonus', {count: POINTS_PER_TANGRAM})}
        </Words>
        {leadsToAlbum && (
          <Pill
            icon={Sticker}
            label={t('game.summary.stickers')}
            onPress={() => screens.navigate('Stickers', {profileId})}
            style={styles.album}
          />
        )}
      </View>
    </Card>
  );
}

interface UnsolvedFigureProps {
  tangram: Tangram;
}

/** The figure that was played, where nobody here earned its sticker. */
export function UnsolvedFigure({tangram}: UnsolvedFigureProps): ReactElement {
  const {t} = useTranslation();
  const nameOf = useFigureName();
  return (
    <Card style={styles.prize}>
      <FigureArt
        placements={tangram.targets}
        look="silhouette"
        ink={COLORS.lilac}
        size={72}
      />
      <View style={styles.words}>
        <Words variant="caption" soft>
          {t('game.summary.puzzle')}
        </Words>
        <Words variant="title">{nameOf(tangram)}</Words>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  prize: {flexDirection: 'row', alignItems: 'center', gap: SPACE.lg},
  words: {flex: 1},
  album: {alignSelf: 'flex-start', marginTop: SPACE.sm},
});
