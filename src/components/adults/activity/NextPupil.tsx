import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStored} from '../../../hooks/useAppStore';
import {Pill} from '../../common/Pill';
import {useScreens} from '../../layout/navigation';

interface NextPupilProps {
  activityId: string;
}

/** Hands the same activity to the next pupil, or goes Home where there is none. */
export function NextPupil({activityId}: NextPupilProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const handOver = (): void =>
    screens.reset({
      index: 1,
      routes: [{name: 'Home'}, {name: 'Activity', params: {code: activityId}}],
    });
  return useStored(({profiles}) => profiles.length > 1) ? (
    <Pill
      big
      tone="sun"
      icon={Users}
      label={t('game.summary.nextPlayer')}
      onPress={handOver}
    />
  ) : (
    <Pill
      big
      tone="sun"
      icon={Check}
      label={t('common.done')}
      onPress={() => screens.popToTop()}
    />
  );
}
