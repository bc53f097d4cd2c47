import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfilesByName} from '../../hooks/useProfilesByName';
import {Page} from '../layout/Page';
import {ProfileGrid} from '../profile/ProfileGrid';
import {useStartSolo} from './useStartSolo';

export function WhoPlaysScreen(): ReactElement {
  const {t} = useTranslation();
  const startSolo = useStartSolo();
  return (
    <Page title={t('home.whoPlays')}>
      <ProfileGrid
        profiles={useProfilesByName()}
        onPress={({id}) => startSolo(id)}
      />
    </Page>
  );
}
