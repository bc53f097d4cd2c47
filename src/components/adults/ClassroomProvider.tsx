import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AppState} from 'react-native';
import {Gate} from '../../classroom/gate';
import {Reporter} from '../../classroom/reports';
import {GateContext} from '../../hooks/useAdultGate';
import {useAppStore} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {PinPrompt} from './pin/PinPrompt';

/** Holds the adults' gate for every screen, and sends the activities' reports. */
export function ClassroomProvider({children}: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const {classroom} = useServices();
  const gate = useMemo(() => new Gate(store, () => Date.now()), [store]);

  useEffect(() => {
    const reporter = new Reporter(store, classroom);
    void gate.load();
    void reporter.sendNow();
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') {
        gate.lockIfIdle();
        void reporter.sendNow();
      }
    });
    return () => {
      waking.remove();
      reporter.stop();
      gate.lock();
    };
  }, [store, classroom, gate]);

  return (
    <GateContext value={gate}>
      {children}
      <PinPrompt />
    </GateContext>
  );
}
