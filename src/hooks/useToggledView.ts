import {useCallback, useRef, useState} from 'react';

export type PanelView = 'question' | 'puzzle';

export interface ToggledView {
  view: PanelView;
  /** Takes effect at once, or when the finger on the puzzle lifts. */
  show(view: PanelView): void;
  setTouching(touching: boolean): void;
}

/** Which of its two views a small panel shows. It never changes under a finger. */
export function useToggledView(): ToggledView {
  const [view, setView] = useState<PanelView>('question');
  // Not state, so that a drag renders nothing.
  const wanted = useRef(view);
  const touched = useRef(false);
  const show = useCallback((next: PanelView) => {
    wanted.current = next;
    if (!touched.current) {
      setView(next);
    }
  }, []);
  const setTouching = useCallback(
    (touching: boolean) => {
      touched.current = touching;
      show(wanted.current);
    },
    [show],
  );
  return {view, show, setTouching};
}
