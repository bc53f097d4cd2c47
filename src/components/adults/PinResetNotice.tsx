import Hourglass from 'lucide-react-native/icons/hourglass';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGate, useGateState} from '../../hooks/useAdultGate';
import {useFormats} from '../../hooks/useFormats';
import {useNow} from '../../hooks/useNow';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';

const MINUTE_MS = 60_000;

interface ResetProps {
  lapsesAt: number;
}

function Reset({lapsesAt}: ResetProps): ReactElement {
  const {t} = useTranslation();
  const gate = useGate();
  const when = useFormats().dateAndTime.format(lapsesAt);
  return useNow(MINUTE_MS) < lapsesAt ? (
    <Notice
      kind="warning"
      icon={Hourglass}
      message={t('adults.reset.waiting', {when})}>
      {/* Giving the PIN is itself what cancels the wait. */}
      <Pill label={t('adults.reset.keep')} onPress={() => gate.ask(() => {})} />
    </Notice>
  ) : (
    <Notice icon={LockOpen} message={t('adults.reset.lapsed', {when})}>
      <Pill label={t('common.close')} onPress={() => gate.removePin()} />
    </Notice>
  );
}

/** When the PIN lapses, if someone has asked for it to be reset. */
export function usePinLapse(): number | undefined {
  return useGateState(state => state.pin?.lapsesAt);
}

/** Shown on Home, so that a child cannot clear the PIN unnoticed. */
export function PinResetNotice(): ReactNode {
  const lapsesAt = usePinLapse();
  return lapsesAt !== undefined && <Reset lapsesAt={lapsesAt} />;
}
