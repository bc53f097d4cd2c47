import Presentation from 'lucide-react-native/icons/presentation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {removeActivity} from '../../../classroom/activities';
import {activityInCode} from '../../../classroom/activityCode';
import {REPORTS_ROW} from '../../../classroom/rows';
import {useAppStore} from '../../../hooks/useAppStore';
import {useDeviceRow} from '../../../hooks/useDeviceRow';
import {Card} from '../../common/Card';
import {HoldButton} from '../../common/HoldButton';
import {Notice} from '../../common/Notice';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {Columns} from '../../layout/Columns';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {ActivityHeading} from '../ActivityHeading';
import {ResultsCard} from './ResultsCard';
import {ShareLink} from './ShareLink';

export function ResultsScreen({
  route,
}: ScreenProps<'ActivityResults'>): ReactElement {
  const {activity} = route.params;
  const {t} = useTranslation();
  const screens = useScreens();
  const store = useAppStore();
  const hasCode = activityInCode(activity.id) !== undefined;
  const queue = useDeviceRow(REPORTS_ROW).value ?? [];
  const unsent = queue.filter(
    ({activityId}) => activityId === activity.id,
  ).length;
  const remove = (): void => {
    removeActivity(store, activity.id);
    screens.goBack();
  };

  const about = (
    <Card paper>
      <ActivityHeading activity={activity} />
      {hasCode && (
        <>
          <Words variant="hero" centered selectable>
            {activity.id}
          </Words>
          <Pill
            tone="sun"
            icon={Presentation}
            label={t('adults.assign.whiteboard')}
            onPress={() => screens.navigate('Whiteboard', {activity})}
          />
        </>
      )}
      {!hasCode && unsent > 0 && (
        <Notice message={t('adults.results.unsent', {count: unsent})} />
      )}
      <ShareLink activity={activity} />
    </Card>
  );
  return (
    <Page title={t('adults.results.title')}>
      <Columns
        short
        first={about}
        second={
          <>
            <ResultsCard activityId={activity.id} />
            <Card paper>
              <Words variant="caption" soft>
                {t('adults.results.removeHint')}
              </Words>
              <HoldButton
                label={t('adults.results.remove')}
                onConfirm={remove}
              />
            </Card>
          </>
        }
      />
    </Page>
  );
}
