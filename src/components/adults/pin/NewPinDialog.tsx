import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGate} from '../../../hooks/useAdultGate';
import {Dialog} from '../../common/Dialog';
import {Notice} from '../../common/Notice';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {PinBoxes, PinPad} from './PinPad';

interface NewPinDialogProps {
  onClose(): void;
}

/** The digits show as they are typed and after, so they need not be typed twice. */
export function NewPinDialog({onClose}: NewPinDialogProps): ReactElement {
  const {t} = useTranslation();
  const gate = useGate();
  const [chosen, setChosen] = useState<string>();
  const choose = (digits: string): void => {
    gate.setPin(digits);
    setChosen(digits);
  };
  return (
    <Dialog
      title={t(chosen ? 'adults.pin.yours' : 'adults.pin.choose')}
      onClose={onClose}>
      {chosen ? (
        <>
          <PinBoxes visible digits={chosen} />
          <Notice kind="good" icon={Lock} message={t('adults.pin.isSet')} />
          <Pill tone="sun" label={t('common.done')} onPress={onClose} />
          <Pill
            label={t('adults.pin.another')}
            onPress={() => setChosen(undefined)}
          />
        </>
      ) : (
        <>
          <Words soft>{t('adults.pin.why')}</Words>
          <PinPad visible onComplete={choose} />
          <Pill label={t('adults.pin.notNow')} onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
