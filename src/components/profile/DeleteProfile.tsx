import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdultGate, useAdultLock} from '../../hooks/useAdultGate';
import {Dialog} from '../common/Dialog';
import {HoldButton} from '../common/HoldButton';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';

interface DeleteProfileProps {
  name: string;
  onConfirm(): void;
}

export function DeleteProfile({
  name,
  onConfirm,
}: DeleteProfileProps): ReactElement {
  const {t} = useTranslation();
  const askAdult = useAdultGate();
  const [asking, setAsking] = useState(false);
  if (useAdultLock() && asking) {
    setAsking(false);
  }
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Pill
        icon={Trash}
        label={t('profile.delete.open')}
        onPress={() => askAdult(() => setAsking(true))}
      />
      {asking && (
        <Dialog
          title={t('profile.delete.title', {name})}
          onClose={() => setAsking(false)}>
          <Words>{t('profile.delete.message')}</Words>
          <HoldButton label={t('profile.delete.hold')} onConfirm={confirm} />
        </Dialog>
      )}
    </>
  );
}
