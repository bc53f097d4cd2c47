import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {RADIUS, SPACE} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import {useFormats} from '../../hooks/useFormats';
import type {GameRecord} from '../../types/game';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {useScreens} from '../layout/navigation';
import {FigureArt} from '../puzzle/FigureArt';

interface PastGameRowProps {
  record: GameRecord;
}

const ART_SIZE = 52;

export const PastGameRow = memo(function GameRow({
  record,
}: PastGameRowProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const nameOf = useFigureName();
  const {dateAndTime} = useFormats();
  const {face, ink} = useTone('quiet');
  const {game, placed} = record;
  const {profileId, correct, wrong, score, solved} = record.participant;
  const tangram = findTangram(game.tangramId);
  const facts = {
    figure: tangram ? nameOf(tangram) : t('progress.games.unknownFigure'),
    mode: t(`progress.games.modes.${game.mode}`),
    when: dateAndTime.format(new Date(game.startedAt)),
    right: t('progress.right', {correct, answered: correct + wrong}),
    points: t('progress.totals.score', {count: score}),
  };
  return (
    <Springy
      label={t(
        solved ? 'progress.games.solved' : 'progress.games.unsolved',
        facts,
      )}
      onPress={() =>
        screens.navigate('Summary', {gameId: game.id, profileIds: [profileId]})
      }
      style={[styles.row, face]}>
      <View style={styles.art}>
        {solved ? (
          <FigureArt placements={placed} look="colour" size={ART_SIZE} />
        ) : (
          tangram && (
            <FigureArt
              placements={tangram.targets}
              filled={placed}
              look="silhouette"
              size={ART_SIZE}
            />
          )
        )}
      </View>
      <View style={styles.words}>
        <Words variant="strong">{facts.figure}</Words>
        <Words variant="caption">{`${facts.right} · ${facts.points}`}</Words>
        <Words variant="caption" soft>{`${facts.when} · ${facts.mode}`}</Words>
      </View>
      <ChevronRight size={20} color={ink} strokeWidth={2.5} />
    </Springy>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  art: {width: ART_SIZE, marginRight: SPACE.md},
  words: {flex: 1},
});
