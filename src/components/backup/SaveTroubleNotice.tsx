import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdultGate} from '../../hooks/useAdultGate';
import {useAppStore, useStored} from '../../hooks/useAppStore';
import type {SaveTrouble} from '../../storage';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';

export function hasSaveTrouble({failing, setAside}: SaveTrouble): boolean {
  return failing || setAside > 0;
}

/** Tells an adult that saves are failing, or that rows were set aside. */
export function SaveTroubleNotice(): ReactElement | null {
  const {t} = useTranslation();
  const store = useAppStore();
  const askAdult = useAdultGate();
  const trouble = useStored(state => state.trouble);
  if (!hasSaveTrouble(trouble)) {
    return null;
  }
  if (trouble.failing) {
    return (
      <Notice
        kind="warning"
        icon={TriangleAlert}
        message={t('backup.trouble.failing')}
      />
    );
  }
  return (
    <Notice
      kind="warning"
      icon={TriangleAlert}
      message={t('backup.trouble.setAside', {count: trouble.setAside})}>
      <Pill
        label={t('backup.trouble.dismiss')}
        onPress={() => askAdult(() => store.dismissSetAside())}
      />
    </Notice>
  );
}
