import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TEAM_COLORS} from '../../config/teams';
import {useAppStore, useStored} from '../../hooks/useAppStore';
import type {Team} from '../../types/profile';
import {cleanName} from '../../utils/names';
import {Chip} from '../common/Chip';
import {ChipGroup} from '../common/ChipGroup';
import {Dialog} from '../common/Dialog';
import {HoldButton} from '../common/HoldButton';
import {Pill} from '../common/Pill';
import {TextField} from '../common/TextField';
import {nameMessage} from './nameMessage';
import {Swatch} from './Swatch';

export type TeamForm = Omit<Team, 'updatedAt'>;

const COLOR_NAMES = Object.keys(TEAM_COLORS) as (keyof typeof TEAM_COLORS)[];

interface TeamDialogProps {
  team: TeamForm;
  onSaved(): void;
  onClose(): void;
}

export function TeamDialog({
  team,
  onSaved,
  onClose,
}: TeamDialogProps): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const teams = useStored(state => state.teams);
  const [typed, setTyped] = useState(team.name);
  const [color, setColor] = useState(team.color);
  const [tried, setTried] = useState(false);

  const name = cleanName(typed);
  const taken = teams.some(
    other =>
      other.id !== team.id && other.name.toLowerCase() === name.toLowerCase(),
  );
  const error = taken ? t('profile.team.taken') : nameMessage(t, typed);
  const save = (): void => {
    setTried(true);
    if (!error) {
      store.saveTeam({id: team.id, name, color});
      onSaved();
      onClose();
    }
  };
  const remove = (): void => {
    store.deleteTeam(team.id);
    onClose();
  };
  const isNew = team.name === '';
  return (
    <Dialog
      title={t(isNew ? 'profile.team.new' : 'profile.team.edit')}
      onClose={onClose}>
      <TextField
        label={t('profile.team.name')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="words"
        error={tried ? error : undefined}
      />
      <ChipGroup label={t('profile.team.color')}>
        {COLOR_NAMES.map(colorName => (
          <Chip
            key={colorName}
            label={t(`profile.team.colors.${colorName}`)}
            chosen={TEAM_COLORS[colorName] === color}
            onPress={() => setColor(TEAM_COLORS[colorName])}
            style={styles.color}>
            <Swatch color={TEAM_COLORS[colorName]} size={34} />
          </Chip>
        ))}
      </ChipGroup>
      <Pill
        tone="sun"
        icon={Check}
        label={t('profile.team.save')}
        onPress={save}
      />
      {!isNew && (
        <HoldButton label={t('profile.team.delete')} onConfirm={remove} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({color: {flexBasis: '28%', flexGrow: 1}});
