import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocalNetworkAllowed, useWifiAddress} from '../../hooks/useWifi';
import {EmptyState} from '../common/EmptyState';
import {Page} from '../layout/Page';

interface WifiGateProps {
  title: string;
  onBack?(): void;
  /** The page to show on Wi-Fi, given this device's address. */
  children(ownHost: string): ReactNode;
}

/** Stands in for a page while the local network cannot be used, and says why. */
export function WifiGate({children, ...page}: WifiGateProps): ReactElement {
  const {t} = useTranslation();
  const ownHost = useWifiAddress();
  const allowed = useLocalNetworkAllowed();
  if (ownHost && allowed) {
    return <>{children(ownHost)}</>;
  }
  return (
    <Page {...page}>
      {ownHost === null ? (
        <EmptyState
          pose="rest"
          title={t('together.wifiOff')}
          message={t('together.wifiOffHint')}
        />
      ) : (
        !allowed && (
          <EmptyState
            title={t('together.refused.title')}
            message={t('together.refused.message')}
          />
        )
      )}
    </Page>
  );
}
