import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BACKUP_MAX_BYTES, BACKUP_MAX_PEOPLE} from '../../config/storage';
import {useAppStore, useStored} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import type {Refusal, RestorePlan} from '../../storage';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useLongTask} from './useLongTask';
import {WorkBar} from './WorkBar';

interface OpenBackupCardProps {
  onPlan(plan: RestorePlan): void;
}

const LIMITS = {megabytes: BACKUP_MAX_BYTES / 1e6, people: BACKUP_MAX_PEOPLE};

export function OpenBackupCard({onPlan}: OpenBackupCardProps): ReactElement {
  const {t} = useTranslation();
  const {backups} = useAppStore();
  const {sharing} = useServices();
  const isEmpty = useStored(state => state.profiles.length === 0);
  const {percent, start} = useLongTask();
  const [refused, setRefused] = useState<Refusal['reason'] | 'unreadable'>();

  function choose(): void {
    setRefused(undefined);
    start(async onStep => {
      try {
        const file = await sharing.pickFile();
        const result = file && (await backups.inspect(file, onStep));
        if (result?.status === 'ready') {
          onPlan(result);
        } else {
          setRefused(result?.reason);
        }
      } catch {
        setRefused('unreadable');
      }
    });
  }

  return (
    <Card paper title={t('backup.open.title')} icon={ArchiveRestore}>
      {refused ? (
        <Notice
          kind="warning"
          icon={TriangleAlert}
          message={t(`backup.refused.${refused}`, LIMITS)}
        />
      ) : (
        <Words soft>{t('backup.open.about')}</Words>
      )}
      {percent === undefined ? (
        <Pill
          tone={isEmpty ? 'sun' : 'mint'}
          icon={FolderOpen}
          label={t('backup.open.choose')}
          onPress={choose}
        />
      ) : (
        <WorkBar label={t('backup.open.working')} percent={percent} />
      )}
    </Card>
  );
}
