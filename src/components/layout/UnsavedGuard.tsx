import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useScreens} from './navigation';

interface UnsavedGuardProps {
  unsaved: boolean;
}

/** Asks before any way out of the screen, Android's back button included, loses typing. */
export function UnsavedGuard({unsaved}: UnsavedGuardProps): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  const close = (): void => setLeaving(undefined);
  return (
    leaving && (
      <Dialog title={t('common.unsaved.title')} onClose={close}>
        <Words>{t('common.unsaved.message')}</Words>
        <Pill tone="sun" label={t('common.unsaved.stay')} onPress={close} />
        <Pill
          label={t('common.unsaved.leave')}
          onPress={() => {
            close();
            screens.dispatch(leaving);
          }}
        />
      </Dialog>
    )
  );
}
