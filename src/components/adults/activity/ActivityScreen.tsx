import House from 'lucide-react-native/icons/house';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActivitySearch} from '../../../hooks/useActivitySearch';
import {EmptyState} from '../../common/EmptyState';
import {Pill} from '../../common/Pill';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {CodePage} from './CodePage';
import {RollPage} from './RollPage';

/** From a code or a link to the pupil who is going to play. */
export function ActivityScreen({route}: ScreenProps<'Activity'>): ReactElement {
  const code = route.params?.code;
  const {t} = useTranslation();
  const screens = useScreens();
  const {status, activity} = useActivitySearch(code);
  const lookUp = (typed?: string): void => screens.setParams({code: typed});

  if (activity) {
    return <RollPage activity={activity} />;
  }
  if (status !== 'delayed') {
    return <CodePage code={code} status={status} onSubmit={lookUp} />;
  }
  return (
    <Page title={t('home.activity')}>
      <EmptyState
        pose="rest"
        title={t('adults.activity.delayed')}
        message={t('adults.activity.delayedHint')}>
        <Pill
          icon={House}
          label={t('common.home')}
          onPress={() => screens.popToTop()}
        />
        <Pill
          label={t('adults.activity.retype')}
          onPress={() => lookUp(undefined)}
        />
      </EmptyState>
    </Page>
  );
}
