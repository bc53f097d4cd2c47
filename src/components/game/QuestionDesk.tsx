import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPOKEN_FACT_MS} from '../../config/timing';
import {useCues} from '../../hooks/useCues';
import {useDigitKeys} from '../../hooks/useDigitKeys';
import {useOfflineVoice} from '../../hooks/useOfflineVoice';
import {useQuestionTurn, type Turn} from '../../hooks/useQuestionTurn';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {useTypedAnswer} from '../../hooks/useTypedAnswer';
import {padDigits} from '../../questions';
import {TangramCat, type CatPose} from '../scenery/TangramCat';
import {AnswerOptions} from './AnswerOptions';
import {AnswerPad} from './AnswerPad';
import type {Assignment} from './assignment';
import {MissBox} from './MissBox';
import type {PanelLayout} from './panelLayout';
import {QuestionCard} from './QuestionCard';
import {QuestionsOver} from './QuestionsOver';
import {useSide} from './side';

interface QuestionDeskProps {
  layout: PanelLayout;
  assignment?: Assignment;
  inView: boolean;
  hasAllPieces: boolean;
}

function poseFor(result: Turn['result'], hasAllPieces: boolean): CatPose {
  if (result) {
    return result.correct ? 'cheer' : 'point';
  }
  return hasAllPieces ? 'sit' : 'think';
}

/** The question, and the box beneath it: options, pad, or the picture after a miss. */
export function QuestionDesk({
  layout,
  assignment,
  inView,
  hasAllPieces,
}: QuestionDeskProps): ReactElement {
  const {match, saver, profile, clock} = useSide();
  const cues = useCues();
  const speaks = useOfflineVoice() === true && profile.readAloud;
  const settings = assignment?.settings ?? profile;
  const {question, result, verdict, answer} = useQuestionTurn({
    gameId: match.getState().game.id,
    profileId: profile.id,
    settings,
    clock,
    inView,
    extraMissMs: speaks ? SPOKEN_FACT_MS : 0,
    onAnswer(log) {
      cues.sound(log.correct ? 'right' : 'miss');
      if (log.correct) {
        cues.haptic('tick');
      }
      saver.answer(
        log,
        assignment?.over ? undefined : assignment?.onAnswer(log),
      );
    },
  });
  const choose = useSteadyCallback((option: string) => answer(Number(option)));
  const {typed, press} = useTypedAnswer(
    question,
    useMemo(() => padDigits(settings), [settings]),
    answer,
  );
  // Two children would take the focus from each other.
  const keyboard = useDigitKeys(
    press,
    match.profileIds.length === 1 && inView && question,
  );
  // A new pose redraws seven tiles, which the earned piece should not wait for.
  const pose = useDeferredValue(poseFor(result, hasAllPieces));

  if (assignment?.over && hasAllPieces && !result) {
    return <QuestionsOver layout={layout} />;
  }

  const {arrangement, gap, deskWidth, cardHeight, catSize} = layout;
  const catAbove = arrangement === 'beside';
  const missed = result?.correct === false;
  return (
    <View {...keyboard} style={[styles.desk, {gap}]}>
      <View style={[styles.asking, !catAbove && styles.row, {gap}]}>
        {catSize > 0 && <TangramCat pose={pose} size={catSize} />}
        <QuestionCard
          question={question}
          result={result}
          verdict={verdict}
          typed={typed}
          width={
            catAbove || catSize === 0 ? deskWidth : deskWidth - catSize - gap
          }
          height={cardHeight}
          speaks={speaks}
          inView={inView}
        />
      </View>
      {missed && (
        <MissBox
          question={question}
          given={result.given}
          hasty={result.haste > 1}
          layout={layout}
        />
      )}
      {!missed && question.options && (
        <AnswerOptions
          options={question.options}
          won={result?.given}
          layout={layout}
          onChoose={choose}
        />
      )}
      <AnswerPad
        shown={!missed && !question.options}
        layout={layout}
        onKey={press}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It holds the focus only to hear the keyboard, and is no control itself.
  desk: {outlineWidth: 0, outlineStyle: 'solid'},
  asking: {alignItems: 'center', zIndex: 1},
  row: {flexDirection: 'row'},
});
