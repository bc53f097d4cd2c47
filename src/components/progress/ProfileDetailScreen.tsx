import {useNavigationState} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAppStore';
import {EmptyState} from '../common/EmptyState';
import type {ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {ProfileSections} from './ProfileSections';

function ProfilePage({profileId}: {profileId: string}): ReactElement {
  const {t} = useTranslation();
  const profile = useProfile(profileId);
  return (
    <Page title={profile?.name ?? t('progress.title')} scene={profile?.scene}>
      {profile ? (
        <ProfileSections profile={profile} />
      ) : (
        <EmptyState title={t('progress.gone')} />
      )}
    </Page>
  );
}

export function ProfileDetailScreen({
  route,
}: ScreenProps<'ProfileDetail'>): ReactElement | null {
  // Left mounted under a game, its charts would be redrawn on every answer.
  const underGame = useNavigationState(({routes}) =>
    routes.some(({name}) => name === 'Game'),
  );
  return underGame ? null : <ProfilePage profileId={route.params.profileId} />;
}
