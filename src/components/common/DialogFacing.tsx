import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

export const UpsideDownContext = createContext(false);
const TurnContext = createContext<(upsideDown: boolean) => void>(() => {});

export function DialogFacing({children}: PropsWithChildren): ReactElement {
  const [upsideDown, turn] = useState(false);
  return (
    <TurnContext value={turn}>
      <UpsideDownContext value={upsideDown}>{children}</UpsideDownContext>
    </TurnContext>
  );
}

/** While set, dialogs face the child who sits at the top edge of the screen. */
export function useUpsideDownDialogs(upsideDown: boolean): void {
  const turn = useContext(TurnContext);
  useLayoutEffect(() => {
    turn(upsideDown);
    return () => turn(false);
  }, [turn, upsideDown]);
}
