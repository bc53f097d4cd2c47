import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfilesByName} from '../../hooks/useProfilesByName';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Page} from '../layout/Page';
import {areFewPlayers} from '../profile/fitPlayers';
import {ProfileGrid} from '../profile/ProfileGrid';
import {Greeting} from './Greeting';
import {useStartSolo} from './useStartSolo';

export function WhoPlaysScreen(): ReactElement {
  const {t} = useTranslation();
  const startSolo = useStartSolo();
  const profiles = useProfilesByName();
  const {tablet} = useScreenSize();
  return (
    <Page centered title={t('home.whoPlays')}>
      {areFewPlayers(profiles.length, tablet) && (
        <Greeting words={t('home.tapPicture')} />
      )}
      <ProfileGrid profiles={profiles} onPress={({id}) => startSolo(id)} />
    </Page>
  );
}
