import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Loaded} from '../../hooks/useStoreRead';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {useSurfaceColors} from '../common/surface';

interface UnreadyProps {
  read: Loaded<unknown>;
  failure: string;
}

/** What stands in for a read that is under way or has failed. */
export function Unready({read, failure}: UnreadyProps): ReactElement | null {
  const {t} = useTranslation();
  const {soft} = useSurfaceColors();
  switch (read.status) {
    case 'loading':
      return (
        <ActivityIndicator color={soft} aria-label={t('common.loading')} />
      );
    case 'failed':
      return (
        <Notice kind="warning" message={failure}>
          <Pill label={t('common.tryAgain')} onPress={read.retry} />
        </Notice>
      );
    case 'ready':
      return null;
  }
}
