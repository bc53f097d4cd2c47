import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import {teamNameOf} from '../../../network/roomTeams';
import type {Avatar} from '../../../types/profile';
import {Card} from '../../common/Card';
import {Words} from '../../common/Words';
import {Portrait} from '../../profile/Portrait';
import {TeamName} from '../../together/TeamName';
import {hasWon, type Outcome} from './outcome';

interface CrownedProps {
  avatar: Avatar;
}

function Crowned({avatar}: CrownedProps): ReactElement {
  return (
    <View style={styles.crowned}>
      <View style={styles.ring}>
        <Portrait avatar={avatar} size={52} />
      </View>
      <View style={styles.crown}>
        <Crown size={28} color={COLORS.sun} fill={COLORS.sun} />
      </View>
    </View>
  );
}

interface WinnerBannerProps {
  outcome: Outcome;
}

/** Whom the headline means, since the first card below is the reader's own. */
export function WinnerBanner({
  outcome: {game, results, teams},
}: WinnerBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const winners = results.flatMap(({participant, who}) =>
    who && hasWon(game, participant) ? [who] : [],
  );
  const team = teams.find(({id}) => id === game.winnerId);
  const name =
    game.mode === 'teamCoop' ? team && teamNameOf(t, team) : winners[0]?.name;
  // A past game knows only the players and teams that are on this device.
  if (winners.length === 0 || name === undefined) {
    return null;
  }
  const label = t('game.summary.winner');
  return (
    <Card
      accessible
      role="img"
      aria-label={t('game.summary.figure', {label, value: name})}
      style={[styles.row, styles.banner]}>
      <View style={[styles.row, styles.faces]}>
        {winners.map(({avatar}, seat) => (
          <Crowned key={seat} avatar={avatar} />
        ))}
      </View>
      <View style={styles.words}>
        <Words
          variant="strong"
          color={COLORS.sun}
          centered={team !== undefined}>
          {label}
        </Words>
        {team ? (
          <TeamName team={team} variant="title" />
        ) : (
          <Words variant="title" numberOfLines={2}>
            {name}
          </Words>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  banner: {
    paddingVertical: SPACE.sm,
    rowGap: SPACE.xs,
    borderWidth: 2,
    borderColor: COLORS.sun,
  },
  faces: {flexShrink: 1, gap: SPACE.xs},
  crowned: {alignItems: 'center', paddingTop: 21},
  ring: {borderRadius: RADIUS.pill, borderWidth: 3, borderColor: COLORS.sun},
  crown: {position: 'absolute', top: 0},
  // A long name wraps beside one portrait, and a large team's goes beneath.
  words: {maxWidth: '72%'},
});
