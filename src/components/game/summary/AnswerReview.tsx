import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import {usePlayedGame} from '../../../hooks/usePastGames';
import {spokenFact} from '../../../i18n/mathWords';
import type {QuestionLog} from '../../../types/question';
import {Card} from '../../common/Card';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {MathSentence} from '../../teaching/MathSentence';
import {useSeconds} from './useSeconds';

interface AnswerRowProps {
  log: QuestionLog;
}

const AnswerRow = memo(function Row({log}: AnswerRowProps): ReactElement {
  const {t} = useTranslation();
  const time = useSeconds()(log.ms);
  const {correct, given = '–'} = log;
  const Mark = correct ? Check : Lightbulb;
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(
        correct ? 'game.review.rightSpoken' : 'game.review.missSpoken',
        {fact: spokenFact(t, log), given, time},
      )}
      style={[styles.row, !correct && styles.missed]}>
      <Mark
        size={20}
        color={correct ? COLORS.leaf : COLORS.amber}
        strokeWidth={3}
      />
      <View style={styles.sentence}>
        <MathSentence question={log} revealed width={190} height={28} />
        {!correct && (
          <Words variant="caption" color={COLORS.amber}>
            {t('game.given', {given})}
          </Words>
        )}
      </View>
      <Words variant="caption" soft>
        {time}
      </Words>
    </View>
  );
});

interface AnswerReviewProps {
  profileId: string;
  gameId: string;
  /** Given where two children share the summary. */
  name?: string;
}

/** A game can have any number of questions, and most have fewer than this. */
const ROWS_AT_ONCE = 30;

/** Each question of one player's game, with the answer given and the time. */
export function AnswerReview({
  profileId,
  gameId,
  name,
}: AnswerReviewProps): ReactElement | null {
  const {t} = useTranslation();
  const played = usePlayedGame(profileId, gameId);
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const {correct = 0, wrong = 0} = played.value?.record.participant ?? {};
  if (played.status !== 'failed' && correct + wrong === 0) {
    return null;
  }
  const logs = played.value?.logs ?? [];
  return (
    <Card
      paper
      icon={ListChecks}
      title={
        name === undefined
          ? t('game.review.title')
          : t('game.review.titleFor', {name})
      }>
      {logs.length > 0 ? (
        <View role="list" style={styles.list}>
          {logs.slice(0, limit).map(log => (
            <AnswerRow key={log.id} log={log} />
          ))}
        </View>
      ) : (
        <Words soft>
          {t(played.value ? 'game.review.notKept' : 'game.review.unreadable')}
        </Words>
      )}
      {played.status === 'failed' && (
        <Pill label={t('common.tryAgain')} onPress={played.retry} />
      )}
      {logs.length > limit && (
        <Pill
          label={t('game.review.more')}
          onPress={() => setLimit(limit + ROWS_AT_ONCE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: 2, marginHorizontal: -SPACE.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  missed: {backgroundColor: COLORS.paperShade},
  sentence: {flex: 1, alignItems: 'flex-start'},
});
