import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useProfile} from '../../hooks/useAppStore';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {GameRecord} from '../../types/game';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {FigureArt} from '../puzzle/FigureArt';
import {PieceArt} from '../puzzle/PieceArt';

/** The height that the rest of the page takes, at the largest text size. */
const WORDS_AND_BUTTONS = 510;

interface WaitingCardProps {
  record: GameRecord;
  name: string;
  warning: string;
}

/** An unfinished game as it stands, with the pieces in its tray. */
export function WaitingCard({
  record: {game, placed, held, others},
  name,
  warning,
}: WaitingCardProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useScreenSize();
  const friend = useProfile(others[0]?.profileId)?.name;
  return (
    <Card paper style={styles.card}>
      <Words variant="heading" centered>
        {friend
          ? t('home.resume.waitingWith', {name, friend})
          : t('home.resume.waiting', {name})}
      </Words>
      <FigureArt
        placements={findTangram(game.tangramId)!.targets}
        look="silhouette"
        filled={placed}
        size={Math.max(80, Math.min(height * 0.34, height - WORDS_AND_BUTTONS))}
      />
      {held.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('game.pieces', {
            earned: placed.length + held.length,
            placed: placed.length,
          })}
          style={styles.tray}>
          {held.map(({id, piece}) => (
            <PieceArt key={id} piece={piece} size={24} />
          ))}
        </View>
      )}
      <Words variant="strong" centered>
        {t('home.resume.placed', {placed: placed.length})}
      </Words>
      <Words variant="caption" centered>
        {warning}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACE.sm, marginVertical: 'auto'},
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.paperShade,
  },
});
