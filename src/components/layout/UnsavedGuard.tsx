import {
  StackActions,
  useNavigation,
  useNavigationState,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';

interface UnsavedGuardProps {
  unsaved: boolean;
}

/** Asks before any way out of the screen, Android's back button included, loses typing. */
export function UnsavedGuard({unsaved}: UnsavedGuardProps): ReactNode {
  const {t} = useTranslation();
  const stack = useNavigation();
  const {key} = useRoute();
  const above = useNavigationState(
    ({index, routes}) => index - routes.findIndex(route => route.key === key),
  );
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({data}) => {
    // An activity's link can cover the form, and a covered screen cannot ask.
    if (above > 0) {
      stack.dispatch(StackActions.pop(above));
    }
    setLeaving(data.action);
  });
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
            stack.dispatch(leaving);
          }}
        />
      </Dialog>
    )
  );
}
