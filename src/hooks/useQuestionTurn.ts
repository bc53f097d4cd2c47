import {useEffect, useRef, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {
  blankValue,
  emptyMemory,
  nextQuestion,
  type QuestionSettings,
} from '../questions';
import {hasteAfter, pauseAfter} from '../questions/pauses';
import type {Question, QuestionLog} from '../types/question';
import {newId} from '../utils/ids';
import type {Stopwatch} from '../utils/stopwatch';
import {useAppStore} from './useAppStore';
import {useForeground} from './useForeground';
import {useSteadyCallback} from './useSteadyCallback';

interface TurnOptions {
  gameId: string;
  profileId: string;
  settings: QuestionSettings;
  /** Times the thinking. It runs only while the question can be seen. */
  clock: Stopwatch;
  inView: boolean;
  /** Added to the pause after a miss. */
  extraMissMs: number;
  onAnswer(log: QuestionLog): void;
}

export interface Turn {
  question: Question;
  /** Set from the answer until the next question. */
  result?: {given: number; correct: boolean; haste: number};
}

export type Verdict = 'right' | 'miss';

interface LiveTurn extends Turn {
  /** Set with the tap itself, a frame before `result`. */
  verdict: SharedValue<Verdict | null>;
  answer(given: number): void;
}

function afterNextFrame(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work, 0));
}

/** Asks, takes one answer, shows the result for a while, and asks again. */
export function useQuestionTurn({
  gameId,
  profileId,
  settings,
  clock,
  inView,
  extraMissMs,
  onAnswer,
}: TurnOptions): LiveTurn {
  const store = useAppStore();
  const foreground = useForeground();
  const draw = (): Turn => {
    const player = store.state.getState().players[profileId];
    const memory = player?.summary.learning.memory ?? emptyMemory;
    return {question: nextQuestion(settings, memory, Math.random)};
  };
  const [{question, result}, setTurn] = useState(draw);
  const verdict = useSharedValue<Verdict | null>(null);
  const askNext = useSteadyCallback(() => {
    verdict.value = null;
    setTurn(draw());
  });
  // Not state: the second tap of a double tap can come before a render.
  const last = useRef<{question?: Question; haste: number}>({haste: 0});

  useEffect(() => clock.reset(), [clock, question]);
  useEffect(() => clock.run(inView && foreground), [clock, inView, foreground]);
  useEffect(() => {
    if (result && foreground) {
      const {correct, haste} = result;
      const pause = pauseAfter(correct, haste) + (correct ? 0 : extraMissMs);
      const timer = setTimeout(askNext, pause);
      return () => clearTimeout(timer);
    }
  }, [result, foreground, extraMissMs, askNext]);

  const answer = useSteadyCallback((given: number) => {
    if (last.current.question === question) {
      return;
    }
    const correct = given === blankValue(question);
    const ms = clock.read();
    last.current.question = question;
    verdict.value = correct ? 'right' : 'miss';
    // A new piece or a picture takes an old tablet several frames to render.
    afterNextFrame(() => {
      const at = new Date().toISOString();
      const log = {
        ...question,
        id: newId(),
        gameId,
        profileId,
        given,
        correct,
        ms,
        at,
        updatedAt: at,
      };
      const haste = hasteAfter(last.current.haste, log);
      last.current.haste = haste;
      setTurn({question, result: {given, correct, haste}});
      onAnswer(log);
    });
  });

  return {question, result, verdict, answer};
}
