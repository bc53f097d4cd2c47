import {StackActions} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {beginAttempt, isComplete} from '../../../classroom/attempts';
import {COLORS} from '../../../config/tokens';
import {useAppStore} from '../../../hooks/useAppStore';
import {useAttempts} from '../../../hooks/useAttempts';
import {useProfilesByName} from '../../../hooks/useProfilesByName';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Activity} from '../../../services/classroom';
import type {Profile} from '../../../types/profile';
import {Card} from '../../common/Card';
import {CatCard} from '../../common/CatCard';
import {EmptyState} from '../../common/EmptyState';
import {Pill} from '../../common/Pill';
import {useStartGame} from '../../home/useStartGame';
import {useScreens} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {areFewPlayers} from '../../profile/fitPlayers';
import {ProfileGrid} from '../../profile/ProfileGrid';
import type {Tag} from '../../profile/TileTag';
import {Unready} from '../../progress/Unready';
import {ActivityHeading} from '../ActivityHeading';
import {attemptProgress} from '../wording';

const TICK = <Check size={14} color={COLORS.ink} strokeWidth={3.5} />;

interface RollPageProps {
  activity: Activity;
}

/** Asks who is playing. It shows how far each pupil is, and never how well they did. */
export function RollPage({activity}: RollPageProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const startGame = useStartGame(StackActions.replace);
  const store = useAppStore();
  const profiles = useProfilesByName();
  const read = useAttempts(activity.id);
  const attempts = read.value;
  const {tablet} = useScreenSize();
  const few = profiles.length > 0 && areFewPlayers(profiles.length, tablet);
  const Banner = few ? CatCard : Card;

  const progressOf = useCallback(
    ({id}: Profile): Tag[] => {
      const attempt = attempts?.get(id);
      if (isComplete(attempt)) {
        return [{text: t('common.done'), fill: COLORS.mint, mark: TICK}];
      }
      return attempt ? [{text: attemptProgress(t, attempt)}] : [];
    },
    [attempts, t],
  );
  const start = ({id}: Profile): void => {
    const params = beginAttempt(store, activity, id, Date.now());
    if (isComplete(attempts?.get(id))) {
      screens.replace('AttemptDone', params);
    } else {
      startGame({name: 'ActivityGame', params});
    }
  };

  return (
    <Page
      centered={few}
      narrow={profiles.length === 0}
      title={t('home.whoPlays')}>
      <Banner paper>
        <ActivityHeading activity={activity} />
      </Banner>
      <Unready read={read} failure={t('common.unreadable.title')} />
      {attempts && (
        <ProfileGrid profiles={profiles} tagsOf={progressOf} onPress={start} />
      )}
      {profiles.length === 0 && (
        <EmptyState
          pose="greet"
          title={t('adults.activity.noProfile')}
          message={t('adults.activity.noProfileHint', {
            button: t('home.activity'),
          })}>
          <Pill
            big
            tone="sun"
            icon={Plus}
            label={t('home.newProfile')}
            onPress={() => screens.navigate('ProfileEditor')}
          />
        </EmptyState>
      )}
    </Page>
  );
}
