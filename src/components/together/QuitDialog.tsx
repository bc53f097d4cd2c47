import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';

interface QuitDialogProps {
  /** A guest leaves a game; a host ends it, or closes the room. */
  kind: 'leave' | 'end' | 'close';
  onStay(): void;
  onQuit(): void;
}

export function QuitDialog({
  kind,
  onStay,
  onQuit,
}: QuitDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog title={t(`together.${kind}.title`)} onClose={onStay}>
      <Words soft>{t(`together.${kind}.message`)}</Words>
      <Pill
        tone="sun"
        icon={Play}
        label={t(`together.${kind}.stay`)}
        onPress={onStay}
      />
      <Pill
        icon={kind === 'end' ? Flag : LogOut}
        label={t(`together.${kind}.action`)}
        onPress={onQuit}
      />
    </Dialog>
  );
}
