import type {ReactElement, ReactNode} from 'react';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Columns} from '../layout/Columns';

interface RoomLayoutProps {
  banner: ReactNode;
  plan: ReactNode;
  seats: ReactNode;
}

/** A room's page. An upright tablet gives the banner its whole width, to be held up. */
export function RoomLayout({
  banner,
  plan,
  seats,
}: RoomLayoutProps): ReactElement {
  const {tablet, landscape} = useScreenSize();
  const upright = tablet && !landscape;
  return (
    <>
      {upright && banner}
      <Columns
        first={
          <>
            {!upright && banner}
            {plan}
          </>
        }
        second={seats}
      />
    </>
  );
}
