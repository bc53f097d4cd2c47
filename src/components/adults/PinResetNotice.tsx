import type {ReactNode} from 'react';

export function PinResetNotice(): ReactNode {
  return null;
}
