import {useMemo, useRef, useState} from 'react';
import {
  newcomersIn,
  readClassList,
  type Amendment,
  type ClassList,
  type Newcomer,
  type Reading,
} from '../classroom/classList';
import {useAppStore} from './useAppStore';

export interface ClassListDraft {
  text: string;
  setText(text: string): void;
  reading?: Reading;
  setReading(reading: Reading): void;
  list: ClassList;
  newcomers: Newcomer[];
  /** By each newcomer's key. */
  amend(amendments: Record<string, Amendment>): void;
  /** The names that are not free for this newcomer. */
  namesBeside(newcomer: Newcomer): string[];
  /** True the first time only, so that a double tap adds one class. */
  close(): boolean;
}

/** A pasted class list, and what the teacher has made of its preview. */
export function useClassList(): ClassListDraft {
  const store = useAppStore();
  // Read once, or adding the class would turn its own preview to "already here".
  const [namesHere] = useState(() =>
    store.state.getState().profiles.map(({name}) => name),
  );
  const [text, setText] = useState('');
  const [answer, setAnswer] = useState<{about: string; reading: Reading}>();
  const [amendments, setAmendments] = useState<Record<string, Amendment>>({});
  const isOpen = useRef(true);

  const unasked = useMemo(() => readClassList(text), [text]);
  const about = unasked.status === 'unclear' ? unasked.example.join() : '';
  // An answer holds for the line it was given about, not for the next list.
  const reading = answer?.about === about ? answer.reading : undefined;
  const list = useMemo(
    () => (reading === undefined ? unasked : readClassList(text, reading)),
    [unasked, text, reading],
  );
  const newcomers = useMemo(
    () =>
      list.status === 'read'
        ? newcomersIn(list.names, namesHere, amendments)
        : [],
    [list, namesHere, amendments],
  );

  return {
    text,
    setText,
    reading,
    setReading: chosen => setAnswer({about, reading: chosen}),
    list,
    newcomers,
    amend: more => setAmendments(before => ({...before, ...more})),
    namesBeside: ({key}) => [
      ...namesHere,
      ...newcomers.flatMap(other =>
        other.included && other.key !== key ? other.name : [],
      ),
    ],
    close() {
      const wasOpen = isOpen.current;
      isOpen.current = false;
      return wasOpen;
    },
  };
}
