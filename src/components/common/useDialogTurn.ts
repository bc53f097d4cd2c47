import {createContext, useContext, useId, useLayoutEffect} from 'react';
import {createStore, useStore} from 'zustand';
import {DIALOG_GAP_MS} from '../../config/touch';

/** True within a hidden view, whose modals would show all the same. */
export const HiddenContext = createContext(false);

const shown = createStore<string | undefined>(() => undefined);
let open: string[] = [];
let gap: ReturnType<typeof setTimeout> | undefined;

function showNewest(): void {
  gap = undefined;
  shown.setState(open.at(-1));
}

function setOpen(ids: string[]): void {
  open = ids;
  if (gap === undefined && shown.getState() === undefined) {
    showNewest();
  } else if (shown.getState() !== open.at(-1)) {
    shown.setState(undefined);
    clearTimeout(gap);
    gap = setTimeout(showNewest, DIALOG_GAP_MS);
  }
}

/**
 * Whether the calling dialog may show: the newest does, once the last has gone.
 * iOS presents one modal at a time. React Native never retries a refused one,
 * whose unseen view then takes every touch.
 */
export function useDialogTurn(): boolean {
  const id = useId();
  const hidden = useContext(HiddenContext);
  useLayoutEffect(() => {
    if (!hidden) {
      setOpen([...open, id]);
      return () => setOpen(open.filter(other => other !== id));
    }
  }, [id, hidden]);
  return useStore(shown) === id;
}
