import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {
  membersOf,
  teamsOnOffer,
  type Lobby,
  type LobbySeat,
} from '../../network/lobby';
import {teamNameOf} from '../../network/roomTeams';
import {Chip} from '../common/Chip';
import {Dialog} from '../common/Dialog';
import {Portrait} from '../profile/Portrait';
import {TeamName} from './TeamName';

interface TeamDialogProps {
  lobby: Lobby;
  seat: LobbySeat;
  onChoose(teamId: string): void;
  onClose(): void;
}

export function TeamDialog({
  lobby,
  seat,
  onChoose,
  onClose,
}: TeamDialogProps): ReactElement {
  const {t} = useTranslation();
  const title = t('together.teams.choose', {name: seat.name});
  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.teams}>
        {teamsOnOffer(lobby).map(team => (
          <Chip
            key={team.id}
            label={teamNameOf(t, team)}
            chosen={team.id === seat.teamId}
            onPress={() => {
              onChoose(team.id);
              onClose();
            }}
            style={styles.team}>
            <TeamName team={team} variant="strong" />
            <View style={styles.members}>
              {membersOf(lobby, team.id).map(({profileId, avatar}) => (
                <Portrait key={profileId} avatar={avatar} size={28} />
              ))}
            </View>
          </Chip>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  teams: {gap: SPACE.sm},
  team: {minHeight: 56, flexDirection: 'row', justifyContent: 'space-between'},
  members: {flexDirection: 'row', gap: 2},
});
