import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {fromRoomCode} from '../../network/addresses';
import type {Address} from '../../services/network';
import {Card} from '../common/Card';
import {CodeField} from '../common/CodeField';
import {Pill} from '../common/Pill';

interface RoomCodeFormProps {
  /** A room has been found, and is the easier way in. */
  quiet: boolean;
  onChoose(address: Address): void;
}

/** The way in where a network blocks discovery. */
export function RoomCodeForm({
  quiet,
  onChoose,
}: RoomCodeFormProps): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();

  function submit(): void {
    const address = fromRoomCode(typed);
    if (address) {
      onChoose(address);
    } else {
      setRefused(typed);
    }
  }

  const error = t(
    typed.trim() ? 'together.join.codeWrong' : 'together.join.codeEmpty',
  );
  return (
    <Card paper>
      <CodeField
        label={t('together.room.code')}
        hint={t('together.join.codeHint')}
        error={typed === refused ? error : undefined}
        value={typed}
        onChange={setTyped}
        onSubmit={submit}
      />
      <Pill
        tone={quiet ? 'quiet' : 'sky'}
        icon={KeyRound}
        label={t('together.join.useCode')}
        onPress={submit}
      />
    </Card>
  );
}
