import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../common/Dialog';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';

interface LinkWaitsDialogProps {
  onClose(): void;
}

/** Tells whoever opened a link during a game that it has not been lost. */
export function LinkWaitsDialog({onClose}: LinkWaitsDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog title={t('adults.activity.waits')} onClose={onClose}>
      <Words>{t('adults.activity.waitsHint')}</Words>
      <Pill
        tone="sun"
        icon={Play}
        label={t('adults.activity.backToGame')}
        onPress={onClose}
      />
    </Dialog>
  );
}
