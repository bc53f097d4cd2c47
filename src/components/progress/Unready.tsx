import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Loaded} from '../../hooks/useStoreRead';
import {EmptyState} from '../common/EmptyState';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {useSurfaceColors} from '../common/surface';

interface UnreadyProps {
  read: Loaded<unknown>;
  failure: string;
  /** The page has nothing else to show. */
  alone?: boolean;
}

/** What stands in for a read that is under way or has failed. */
export function Unready({
  read,
  failure,
  alone,
}: UnreadyProps): ReactElement | null {
  const {t} = useTranslation();
  const {soft} = useSurfaceColors();
  useAnnouncement(alone && read.status === 'failed' ? failure : undefined);
  switch (read.status) {
    case 'loading':
      return (
        <ActivityIndicator color={soft} aria-label={t('common.loading')} />
      );
    case 'failed':
      return alone ? (
        <EmptyState title={failure}>
          <Pill
            big
            tone="sun"
            icon={RefreshCw}
            label={t('common.tryAgain')}
            onPress={read.retry}
          />
        </EmptyState>
      ) : (
        <Notice kind="warning" message={failure}>
          <Pill
            icon={RefreshCw}
            label={t('common.tryAgain')}
            onPress={read.retry}
          />
        </Notice>
      );
    case 'ready':
      return null;
  }
}
