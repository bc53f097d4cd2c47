import Award from 'lucide-react-native/icons/award';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAppStore';
import {usePlayer} from '../../hooks/usePlayer';
import {badgesEarnedIn} from '../../progress';
import {Card} from '../common/Card';
import {BadgeRow} from './BadgeRow';

interface EarnedBadgesProps {
  profileId: string;
  gameId: string;
}

/** The badges that one game earned a player of this device, if any. */
export function EarnedBadges({
  profileId,
  gameId,
}: EarnedBadgesProps): ReactElement | null {
  const {t} = useTranslation();
  const profile = useProfile(profileId);
  const player = usePlayer(profileId).value;
  const badges = player ? badgesEarnedIn(player.summary.learning, gameId) : [];
  if (!profile || badges.length === 0) {
    return null;
  }
  return (
    <Card
      icon={Award}
      title={t('progress.badges.new', {
        count: badges.length,
        name: profile.name,
      })}>
      {badges.map(badge => (
        <BadgeRow key={badge.id} badge={badge} earned count={badge.target} />
      ))}
    </Card>
  );
}
