import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEAM_COLORS} from '../../config/teams';
import {SPACE} from '../../config/tokens';
import {useStored} from '../../hooks/useAppStore';
import {newId} from '../../utils/ids';
import {Chip} from '../common/Chip';
import {ChipGroup} from '../common/ChipGroup';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {Swatch} from './Swatch';
import {TeamDialog, type TeamForm} from './TeamDialog';

const COLOR_CYCLE = Object.values(TEAM_COLORS);

interface TeamFieldProps {
  teamId: string | undefined;
  onChange(teamId: string | undefined): void;
}

/** Chooses a team, and makes or edits one on the way. For a paper card. */
export function TeamField({teamId, onChange}: TeamFieldProps): ReactElement {
  const {t} = useTranslation();
  const teams = useStored(state => state.teams);
  const [editing, setEditing] = useState<TeamForm>();
  const chosen = teams.find(team => team.id === teamId);
  return (
    <>
      <ChipGroup label={t('profile.team.title')}>
        <Chip
          label={t('profile.team.none')}
          chosen={!chosen}
          onPress={() => onChange(undefined)}
        />
        {teams.map(team => (
          <Chip
            key={team.id}
            label={team.name}
            chosen={team === chosen}
            onPress={() => onChange(team.id)}
            style={styles.team}>
            <Swatch color={team.color} size={24} />
            <Words variant="strong" style={styles.name}>
              {team.name}
            </Words>
          </Chip>
        ))}
      </ChipGroup>
      <View style={styles.buttons}>
        <Pill
          icon={Plus}
          label={t('profile.team.new')}
          style={styles.button}
          onPress={() =>
            setEditing({
              id: newId(),
              name: '',
              color: COLOR_CYCLE[teams.length % COLOR_CYCLE.length],
            })
          }
        />
        {chosen && (
          <Pill
            icon={Pencil}
            label={t('profile.team.edit')}
            style={styles.button}
            onPress={() => setEditing(chosen)}
          />
        )}
      </View>
      {editing && (
        <TeamDialog
          team={editing}
          onSaved={() => onChange(editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  team: {flexDirection: 'row', gap: SPACE.sm},
  name: {flexShrink: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  button: {flexGrow: 1},
});
