import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {COLORS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Size} from '../../hooks/useMeasuredSize';
import type {Turn, Verdict} from '../../hooks/useQuestionTurn';
import {useReadAloud} from '../../hooks/useReadAloud';
import {spokenFact, spokenQuestion} from '../../i18n/mathWords';
import {Card} from '../common/Card';
import {RoundButton} from '../common/RoundButton';
import {MathSentence} from '../teaching/MathSentence';
import {Burst} from './Burst';
import {VerdictBadge} from './VerdictBadge';

interface VoiceProps {
  text?: string;
}

/** Reads each new text aloud, and again when pressed. */
function Voice({text}: VoiceProps): ReactElement {
  const {t} = useTranslation();
  return (
    <RoundButton
      silent
      icon={Volume2}
      tone="lilac"
      label={t('game.hearAgain')}
      onPress={useReadAloud(text)}
    />
  );
}

interface QuestionCardProps extends Turn, Size {
  verdict: SharedValue<Verdict | null>;
  typed: string;
  speaks: boolean;
  inView: boolean;
}

const RIGHT_FILL = '#D2F8E4';

export function QuestionCard({
  question,
  result,
  verdict,
  typed,
  width,
  height,
  speaks,
  inView,
}: QuestionCardProps): ReactElement {
  const {t} = useTranslation();
  const right = result?.correct === true;
  const reply = right
    ? t('game.right')
    : result && t('game.missSpoken', {fact: spokenFact(t, question)});
  const words = reply ?? spokenQuestion(t, question);
  useAnnouncement(inView ? words : undefined);
  return (
    <View role="status" aria-label={reply}>
      <Card paper style={[styles.card, {width, height}, right && styles.right]}>
        <Burst playing={right} />
        <View testID={result ? 'answered' : 'question'} style={styles.sentence}>
          <MathSentence
            question={question}
            typed={typed}
            revealed={result !== undefined}
            width={width - SPACE.xl - (speaks ? TOUCH_SIZE : 0)}
            height={height - SPACE.sm}
          />
        </View>
        {speaks && <Voice text={inView && !right ? words : undefined} />}
      </Card>
      <VerdictBadge kind="right" verdict={verdict} />
      <VerdictBadge kind="miss" verdict={verdict} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: 6,
  },
  right: {backgroundColor: RIGHT_FILL, borderColor: COLORS.mint},
  sentence: {flex: 1, alignItems: 'center'},
});
