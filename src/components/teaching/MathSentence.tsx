import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {spokenFact, spokenQuestion, writtenStep} from '../../i18n/mathWords';
import type {Question} from '../../types/question';
import {Words} from '../common/Words';
import {emWidth, MATH_COLORS, signStyle} from './mathStyle';

interface MathSentenceProps {
  question: Question;
  /** The digits entered so far. */
  typed?: string;
  /** Puts the right value in the blank. */
  revealed?: boolean;
  /** The room it may take. It is as large as fits, on one line. */
  width: number;
  height: number;
}

interface Term {
  text: string;
  color: string;
  isBlank?: boolean;
  isSign?: boolean;
}

/** In ems, so that the whole sentence shrinks as one. */
const GAP = 0.27;
const BLANK_PADDING = 0.2;
const BLANK_HEIGHT = 1.3;

const LARGEST_FONT = 72;

function termsOf(t: TFunction, question: Question, blank: Term): Term[] {
  const {firstStep, skill, missing} = question;
  const number = (part: Question['missing']): Term =>
    part === missing
      ? {...blank, isBlank: true}
      : {text: `${question[part]}`, color: MATH_COLORS[part]};
  return [
    firstStep
      ? {text: `(${writtenStep(t, firstStep)})`, color: MATH_COLORS.operandA}
      : number('operandA'),
    {text: t(`common.signs.${skill}`), color: COLORS.ink, isSign: true},
    number('operandB'),
    {text: '=', color: COLORS.ink, isSign: true},
    number('answer'),
  ];
}

function termEms({text, isBlank}: Term): number {
  return isBlank
    ? Math.max(BLANK_HEIGHT, emWidth(text) + 2 * BLANK_PADDING)
    : emWidth(text);
}

/** A question on paper, with a box for the number that is asked. */
export function MathSentence({
  question,
  typed,
  revealed,
  width,
  height,
}: MathSentenceProps): ReactElement {
  const {t} = useTranslation();
  const terms = termsOf(
    t,
    question,
    revealed
      ? {
          text: `${question[question.missing]}`,
          color: MATH_COLORS[question.missing],
        }
      : {text: typed || '?', color: COLORS.violet},
  );
  const ems = terms.reduce((sum, term) => sum + termEms(term) + GAP, -GAP);
  const fontSize = Math.floor(
    Math.min(LARGEST_FONT, height / BLANK_HEIGHT, width / ems),
  );
  const asked = spokenQuestion(t, question);
  const unanswered = typed
    ? t('teaching.typed', {question: asked, typed})
    : asked;
  return (
    <View
      accessible
      role="math"
      aria-label={revealed ? spokenFact(t, question) : unanswered}
      style={[
        styles.sentence,
        {gap: fontSize * GAP, height: fontSize * BLANK_HEIGHT},
      ]}>
      {terms.map((term, index) => (
        <View
          key={index}
          style={[
            styles.term,
            term.isBlank && [
              styles.blank,
              revealed && styles.revealed,
              {width: fontSize * termEms(term), borderRadius: fontSize / 3},
            ],
          ]}>
          <Words
            variant="hero"
            allowFontScaling={false}
            color={term.color}
            style={[
              styles.text,
              {fontSize},
              term.isSign && signStyle(fontSize),
            ]}>
            {term.text}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: {
    // Math reads left to right even where the system mirrors rows.
    flexDirection: I18nManager.getConstants().isRTL ? 'row-reverse' : 'row',
    justifyContent: 'center',
  },
  term: {alignItems: 'center', justifyContent: 'center'},
  text: {includeFontPadding: false},
  blank: {
    borderWidth: 2,
    borderColor: COLORS.violet,
    backgroundColor: COLORS.white,
  },
  revealed: {borderColor: COLORS.leaf, backgroundColor: '#DBF7E9'},
});
