import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RestorePlan} from '../../storage';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {Page} from '../layout/Page';
import {OpenBackupCard} from './OpenBackupCard';
import {RestoreFlow} from './RestoreFlow';
import {SaveBackupCard} from './SaveBackupCard';
import {SaveTroubleNotice} from './SaveTroubleNotice';
import {SyncCard} from './SyncCard';

export function BackupScreen(): ReactElement {
  const {t} = useTranslation();
  // Not a route of its own: a plan holds the whole file, too much for params.
  const [plan, setPlan] = useState<RestorePlan>();
  if (plan) {
    return <RestoreFlow plan={plan} onClose={() => setPlan(undefined)} />;
  }
  return (
    <Page narrow title={t('backup.title')}>
      <SaveTroubleNotice />
      <SaveBackupCard />
      <SyncCard />
      <OpenBackupCard onPlan={setPlan} />
      <Card title={t('backup.deviceBackup.title')} icon={Smartphone}>
        <Words soft>{t('backup.deviceBackup.about')}</Words>
      </Card>
    </Page>
  );
}
