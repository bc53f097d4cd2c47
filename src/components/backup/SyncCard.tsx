import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppStore, useStored} from '../../hooks/useAppStore';
import {useFormats} from '../../hooks/useFormats';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';

/** Nothing at all, unless the app was given a cloud store. */
export function SyncCard(): ReactElement | null {
  const {t} = useTranslation();
  const {upkeep} = useAppStore();
  const sync = useStored(stored => stored.sync);
  const formats = useFormats();
  if (!sync) {
    return null;
  }
  const {state, syncedAt, moved} = sync;
  return (
    <Card paper title={t('backup.sync.title')} icon={Cloud}>
      <Words variant="strong">
        {syncedAt
          ? t('backup.sync.last', {
              when: formats.dateAndTime.format(new Date(syncedAt)),
            })
          : t('backup.sync.never')}
      </Words>
      {state === 'unavailable' || state === 'newerFormat' ? (
        <Notice
          kind="warning"
          icon={CloudOff}
          message={t(`backup.sync.${state}`)}
        />
      ) : (
        <Words soft>{t('backup.sync.idle')}</Words>
      )}
      <Pill
        icon={RefreshCw}
        label={
          state === 'syncing'
            ? t(moved > 0 ? 'backup.sync.moved' : 'backup.sync.syncing', {
                count: moved,
              })
            : t('backup.sync.now')
        }
        aria-busy={state === 'syncing'}
        onPress={() => upkeep.sync()}
      />
    </Card>
  );
}
