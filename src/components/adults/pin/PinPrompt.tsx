import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {waitBeforeTry} from '../../../classroom/pin';
import type {StoredPin} from '../../../classroom/rows';
import {COLORS} from '../../../config/tokens';
import {useGate, useGateState} from '../../../hooks/useAdultGate';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormats} from '../../../hooks/useFormats';
import {useNow} from '../../../hooks/useNow';
import {Dialog} from '../../common/Dialog';
import {Notice} from '../../common/Notice';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {Unready} from '../../progress/Unready';
import {PinPad} from './PinPad';

const SECOND_MS = 1000;

interface PinProps {
  pin: StoredPin;
}

function Entry({pin}: PinProps): ReactElement {
  const {t} = useTranslation();
  const gate = useGate();
  const [misses, setMisses] = useState(0);
  const seconds = Math.ceil(waitBeforeTry(pin, useNow(SECOND_MS)) / SECOND_MS);
  const mustWait = seconds > 0;
  return (
    <>
      {mustWait || misses > 0 ? (
        <Refusal key={misses} seconds={seconds} />
      ) : (
        <Words soft centered>
          {t('adults.pin.forAdults')}
        </Words>
      )}
      <PinPad
        disabled={mustWait}
        onComplete={digits => gate.tryPin(digits) || setMisses(misses + 1)}
      />
    </>
  );
}

interface RefusalProps {
  /** Left until the next try. */
  seconds: number;
}

function Refusal({seconds}: RefusalProps): ReactElement {
  const {t} = useTranslation();
  const message =
    seconds > 0
      ? t('adults.pin.wait', {count: seconds})
      : t('adults.pin.wrong');
  // Said once, not at every second of the countdown.
  useAnnouncement(useState(message)[0]);
  return (
    <Words variant="strong" color={COLORS.berry} centered>
      {message}
    </Words>
  );
}

function Forgotten({pin: {lapsesAt}}: PinProps): ReactElement {
  const {t} = useTranslation();
  const gate = useGate();
  const {dateAndTime} = useFormats();
  return (
    <>
      <Words>{t('adults.reset.about')}</Words>
      {lapsesAt === undefined ? (
        <Pill
          tone="sun"
          icon={Hourglass}
          label={t('adults.reset.start')}
          onPress={() => gate.startReset()}
        />
      ) : (
        <Notice
          icon={Hourglass}
          message={t('adults.reset.started', {
            when: dateAndTime.format(lapsesAt),
          })}
        />
      )}
    </>
  );
}

function PinDialog(): ReactElement {
  const {t} = useTranslation();
  const gate = useGate();
  const {pin, reading} = useGateState(state => state);
  const [forgotten, setForgotten] = useState(false);
  const Body = forgotten ? Forgotten : Entry;
  const titles = [t('adults.pin.enter'), t('adults.reset.title')];
  const [title, otherTitle] = forgotten ? titles.reverse() : titles;
  return (
    <Dialog title={title} onClose={() => gate.stopAsking()}>
      {pin && <Body pin={pin} />}
      {pin && (
        <Pill label={otherTitle} onPress={() => setForgotten(!forgotten)} />
      )}
      <Unready
        read={{status: reading, value: undefined, retry: () => gate.load()}}
        failure={t('adults.unreadable')}
      />
    </Dialog>
  );
}

/** Asks for the PIN while something waits at the gate. */
export function PinPrompt(): ReactNode {
  return useGateState(({waiting}) => waiting !== undefined) && <PinDialog />;
}
