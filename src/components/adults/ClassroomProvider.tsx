import type {PropsWithChildren, ReactNode} from 'react';

export function ClassroomProvider({children}: PropsWithChildren): ReactNode {
  return children;
}
