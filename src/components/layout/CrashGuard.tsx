import House from 'lucide-react-native/icons/house';
import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Pill} from '../common/Pill';
import {Apology} from './Apology';

function Crashed({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Apology
      title={t('common.crash.title')}
      message={t('common.crash.message')}>
      <Pill
        big
        tone="sun"
        icon={House}
        label={t('common.crash.action')}
        onPress={resetErrorBoundary}
      />
    </Apology>
  );
}

/** After a render error the screens start afresh at Home; the store stays open. */
export function CrashGuard({children}: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
