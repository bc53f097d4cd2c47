import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppStore} from '../../hooks/useAppStore';
import {useBackButton} from '../../hooks/useBackButton';
import type {RestorePlan} from '../../storage';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Pill} from '../common/Pill';
import {Page} from '../layout/Page';
import {RestorePreview} from './RestorePreview';
import {SaveTroubleNotice} from './SaveTroubleNotice';
import {useLongTask} from './useLongTask';
import {WorkBar} from './WorkBar';

interface RestoreFlowProps {
  plan: RestorePlan;
  onClose(): void;
}

/** Preview, progress and outcome. A restore runs on if the adult leaves. */
export function RestoreFlow({plan, onClose}: RestoreFlowProps): ReactElement {
  const {t} = useTranslation();
  const {backups} = useAppStore();
  const {percent, start} = useLongTask();
  const [agreed, setAgreed] = useState<string[]>([]);
  const [outcome, setOutcome] = useState<'done' | 'stopped'>();
  useBackButton(onClose);

  const restore = () =>
    start(onStep =>
      backups.restore(plan, agreed, onStep).then(
        () => setOutcome('done'),
        () => setOutcome('stopped'),
      ),
    );

  if (percent !== undefined) {
    return (
      <Page narrow title={t('backup.title')} onBack={onClose}>
        <SaveTroubleNotice />
        <EmptyState
          title={t('backup.restoring.title')}
          message={t('backup.restoring.message')}>
          <Card paper>
            <WorkBar label={t('backup.restoring.working')} percent={percent} />
          </Card>
        </EmptyState>
      </Page>
    );
  }
  if (!outcome) {
    return (
      <RestorePreview
        plan={plan}
        agreed={agreed}
        onAgree={setAgreed}
        onRestore={restore}
        onClose={onClose}
      />
    );
  }
  const done = outcome === 'done';
  return (
    <Page narrow title={t('backup.title')} onBack={onClose}>
      <EmptyState
        pose={done ? 'cheer' : 'think'}
        title={t(`backup.restoring.${outcome}Title`)}
        message={t(`backup.restoring.${outcome}`)}>
        <Pill
          big
          tone="sun"
          label={t(done ? 'common.done' : 'common.tryAgain')}
          onPress={done ? onClose : restore}
        />
      </EmptyState>
    </Page>
  );
}
