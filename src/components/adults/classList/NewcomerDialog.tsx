import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isSameName,
  type Amendment,
  type Newcomer,
} from '../../../classroom/classList';
import {cleanName} from '../../../utils/names';
import {Dialog} from '../../common/Dialog';
import {Pill} from '../../common/Pill';
import {TextField} from '../../common/TextField';
import {nameMessage} from '../../profile/nameMessage';

interface NewcomerDialogProps {
  newcomer: Newcomer;
  takenNames: readonly string[];
  onAmend(amendment: Amendment): void;
  onClose(): void;
}

export function NewcomerDialog({
  newcomer,
  takenNames,
  onAmend,
  onClose,
}: NewcomerDialogProps): ReactElement {
  const {t} = useTranslation();
  const [name, setName] = useState(newcomer.name);
  const isTaken = takenNames.some(other => isSameName(other, cleanName(name)));
  const error = isTaken ? t('adults.list.taken') : nameMessage(t, name);
  const finish = (amendment: Amendment): void => {
    onAmend(amendment);
    onClose();
  };
  const keep = (): void => {
    if (!error) {
      finish({name, included: true});
    }
  };
  return (
    <Dialog title={newcomer.source} onClose={onClose}>
      <TextField
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        error={error}
        value={name}
        onChangeText={setName}
        onSubmitEditing={keep}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Pill
        tone="sun"
        label={t('adults.list.useName')}
        disabled={Boolean(error)}
        onPress={keep}
      />
      <Pill
        label={t('adults.list.leaveOut')}
        onPress={() => finish({included: false})}
      />
    </Dialog>
  );
}
