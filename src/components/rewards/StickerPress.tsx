import type {PropsWithChildren, ReactNode} from 'react';

export function StickerPress({children}: PropsWithChildren): ReactNode {
  return children;
}
