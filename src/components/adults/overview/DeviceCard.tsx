import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGate, useHasPin} from '../../../hooks/useAdultGate';
import {useAppStore, useStored} from '../../../hooks/useAppStore';
import {Card} from '../../common/Card';
import {Pill} from '../../common/Pill';
import {ToggleRow} from '../../common/ToggleRow';

interface DeviceCardProps {
  onChoosePin(): void;
}

export function DeviceCard({onChoosePin}: DeviceCardProps): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const gate = useGate();
  const hasPin = useHasPin();
  return (
    <Card paper icon={ShieldCheck} title={t('adults.device.title')}>
      <ToggleRow
        icon={Share2}
        label={t('adults.device.sharing')}
        hint={t('adults.device.sharingHint')}
        value={useStored(state => state.preferences.stickerSharing)}
        onChange={stickerSharing => store.setPreferences({stickerSharing})}
      />
      <ToggleRow
        icon={KeyRound}
        label={t('adults.device.pin')}
        hint={t('adults.device.pinHint')}
        value={hasPin}
        onChange={wanted => (wanted ? onChoosePin() : gate.removePin())}
      />
      {hasPin && <Pill label={t('adults.pin.change')} onPress={onChoosePin} />}
    </Card>
  );
}
