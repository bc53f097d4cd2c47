import {useRef, useState} from 'react';
import type {Question} from '../types/question';
import {useSteadyCallback} from './useSteadyCallback';

export interface TypedAnswer {
  typed: string;
  /** Takes a digit, `Backspace` or `Enter`, from the pad or from a keyboard. */
  press(key: string): void;
}

/** The digits in a question's blank. A new question starts empty. */
export function useTypedAnswer(
  question: Question,
  maxDigits: number,
  onEnter: (value: number) => void,
): TypedAnswer {
  const [shown, setShown] = useState({question, text: ''});
  // Quick fingers can press twice before a render.
  const newest = useRef(shown);
  const press = useSteadyCallback((key: string) => {
    const text =
      newest.current.question === question ? newest.current.text : '';
    const write = (next: string): void => {
      newest.current = {question, text: next};
      setShown(newest.current);
    };
    if (key === 'Backspace') {
      write(text.slice(0, -1));
    } else if (key !== 'Enter') {
      write(String(Number(text + key)).slice(0, maxDigits));
    } else if (text && (question.options?.includes(Number(text)) ?? true)) {
      onEnter(Number(text));
    } else {
      write('');
    }
  });
  return {typed: shown.question === question ? shown.text : '', press};
}
