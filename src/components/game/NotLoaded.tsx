import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Loaded} from '../../hooks/useStoreRead';
import {EmptyState} from '../common/EmptyState';
import {Pill} from '../common/Pill';
import {Page} from '../layout/Page';

interface NotLoadedProps {
  game: Loaded<unknown>;
}

/** In the place of a game that could not be read, or is no longer there. */
export function NotLoaded({game}: NotLoadedProps): ReactElement | null {
  const {t} = useTranslation();
  // The read takes a frame or two, and a spinner would only flash.
  if (game.status === 'loading') {
    return null;
  }
  return (
    <Page title={t('common.appName')}>
      {game.status === 'failed' ? (
        <EmptyState
          title={t('common.unreadable.title')}
          message={t('common.unreadable.message')}>
          <Pill tone="sun" label={t('common.tryAgain')} onPress={game.retry} />
        </EmptyState>
      ) : (
        <EmptyState
          title={t('game.gone.title')}
          message={t('game.gone.message')}
        />
      )}
    </Page>
  );
}
