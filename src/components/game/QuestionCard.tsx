import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Size} from '../../hooks/useMeasuredSize';
import type {Turn} from '../../hooks/useQuestionTurn';
import {useReadAloud} from '../../hooks/useReadAloud';
import {spokenFact, spokenQuestion} from '../../i18n/mathWords';
import {Card} from '../common/Card';
import {RoundButton} from '../common/RoundButton';
import {MathSentence} from '../teaching/MathSentence';
import {Burst} from './Burst';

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
  typed: string;
  speaks: boolean;
  inView: boolean;
}

const TICK = <Check size={22} color={COLORS.white} strokeWidth={4} />;
const RIGHT_FILL = '#D2F8E4';

export function QuestionCard({
  question,
  result,
  typed,
  width,
  height,
  speaks,
  inView,
}: QuestionCardProps): ReactElement {
  const {t} = useTranslation();
  const right = result?.correct === true;
  const verdict = right
    ? t('game.right')
    : result && t('game.missSpoken', {fact: spokenFact(t, question)});
  const words = verdict ?? spokenQuestion(t, question);
  useAnnouncement(inView ? words : undefined);
  return (
    <View role="status">
      <Card paper style={[styles.card, {width, height}, right && styles.right]}>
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
      <Burst playing={right} />
      <View
        role="img"
        aria-label={t('game.right')}
        aria-hidden={!right}
        style={[styles.tick, !right && styles.unseen]}>
        {TICK}
      </View>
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
  tick: {
    position: 'absolute',
    top: -6,
    right: -4,
    padding: SPACE.xs,
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.leaf,
    pointerEvents: 'none',
  },
  unseen: {opacity: 0},
});
