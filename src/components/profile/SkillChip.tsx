import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Skill} from '../../types/profile';
import {Chip} from '../common/Chip';
import {SkillSign} from '../common/SkillSign';
import {Words} from '../common/Words';

interface SkillChipProps {
  skill: Skill;
  role: 'radio' | 'checkbox';
  chosen: boolean;
  onPress(): void;
}

/** A skill's sign above its name, for a paper card. */
export function SkillChip({skill, ...chip}: SkillChipProps): ReactElement {
  const {t} = useTranslation();
  const label = t(`common.skills.${skill}`);
  return (
    <Chip {...chip} label={label} style={styles.skill}>
      <SkillSign skill={skill} size={26} />
      <Words variant="caption">{label}</Words>
    </Chip>
  );
}

const styles = StyleSheet.create({
  skill: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: 0,
    paddingVertical: 6,
  },
});
