import Sticker from 'lucide-react-native/icons/sticker';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {POINTS_PER_TANGRAM} from '../../../config/scoring';
import {COLORS, SPACE} from '../../../config/tokens';
import {useFigureName} from '../../../hooks/useFigureName';
import {useMeasuredWidth} from '../../../hooks/useMeasuredWidth';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Placement, Tangram} from '../../../types/tangram';
import {Card} from '../../common/Card';
import {Pill} from '../../common/Pill';
import {SnugWords} from '../../common/SnugWords';
import {Words} from '../../common/Words';
import {useScreens} from '../../layout/navigation';
import {FigureArt} from '../../puzzle/FigureArt';
import {StickerArt} from '../../rewards/StickerArt';

interface ShowcaseProps {
  tangram: Tangram;
  label: string;
  /** Its column holds a second child's cards too. */
  shared?: boolean;
  renderArt(size: number): ReactNode;
  children?: ReactNode;
}

/** A figure beside its name, or above it where an upright tablet has the height. */
function Showcase({
  tangram,
  label,
  shared,
  renderArt,
  children,
}: ShowcaseProps): ReactElement {
  const nameOf = useFigureName();
  const {width, tablet, landscape} = useScreenSize();
  const [room, measure] = useMeasuredWidth(width * 0.4);
  const tall = tablet && !landscape && !shared;
  // A tablet's card is half as wide as the screen, and the words need room.
  const artPart = tablet && !tall ? 0.19 : 0.36;
  return (
    <Card style={[styles.prize, !tall && styles.row]}>
      {renderArt(Math.min(width * artPart, tall ? 320 : 220))}
      <View onLayout={measure} style={tall ? styles.beneath : styles.beside}>
        <Words variant="caption" soft>
          {label}
        </Words>
        <SnugWords variant="title" room={room}>
          {nameOf(tangram)}
        </SnugWords>
        {children}
      </View>
    </Card>
  );
}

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
  return (
    <Showcase
      tangram={tangram}
      label={
        name === undefined
          ? t('game.summary.sticker')
          : t('game.summary.stickerFor', {name})
      }
      shared={name !== undefined}
      renderArt={size => <StickerArt placed={placed} size={size} />}>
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
    </Showcase>
  );
}

interface UnsolvedFigureProps {
  tangram: Tangram;
}

/** The figure that was played, where nobody here earned its sticker. */
export function UnsolvedFigure({tangram}: UnsolvedFigureProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Showcase
      tangram={tangram}
      label={t('game.summary.puzzle')}
      renderArt={size => (
        <FigureArt
          placements={tangram.targets}
          look="silhouette"
          ink={COLORS.lilac}
          size={size * 0.7}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  prize: {alignItems: 'center', gap: SPACE.lg},
  row: {flexDirection: 'row'},
  beside: {flex: 1, alignItems: 'flex-start'},
  beneath: {alignSelf: 'stretch', alignItems: 'center'},
  album: {marginTop: SPACE.sm},
});
