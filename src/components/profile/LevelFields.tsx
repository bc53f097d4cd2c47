import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TOP_TABLE} from '../../config/limits';
import {
  GRADE_PRESETS,
  gradeOf,
  GRADES,
  usesTables,
  widenedForTables,
} from '../../questions';
import {isLegalLevel, SKILLS, type Level} from '../../types/profile';
import {toggled} from '../../utils/toggled';
import {Chip} from '../common/Chip';
import {ChipGroup} from '../common/ChipGroup';
import {Field} from '../common/Field';
import {NumberPicker} from '../common/NumberPicker';
import {ToggleRow} from '../common/ToggleRow';
import {Words} from '../common/Words';
import {LevelPreview} from './LevelPreview';
import {RangeFields} from './RangeFields';
import {SkillChip} from './SkillChip';

const TABLES = Array.from({length: TOP_TABLE}, (_, index) => index + 1);
const DIFFICULTIES = [1, 2, 3, 4, 5] as const;

interface LevelFieldsProps {
  level: Level;
  onChange(change: Partial<Level>): void;
}

/** Everything that decides a player's questions, for a paper card. */
export function LevelFields({level, onChange}: LevelFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {skills, tables = [], rangeMin: min, rangeMax: max} = level;
  const [widenedTo, setWidenedTo] = useState<Level>();
  const chosenGrade = gradeOf(level);

  const changeAndWiden = (change: Partial<Level>): void => {
    const wide = widenedForTables({...level, ...change});
    if (wide.rangeMin !== min || wide.rangeMax !== max) {
      setWidenedTo(wide);
    }
    onChange({...change, rangeMin: wide.rangeMin, rangeMax: wide.rangeMax});
  };
  const justWidened = widenedTo?.rangeMin === min && widenedTo.rangeMax === max;

  return (
    <>
      <ChipGroup label={t('profile.level.quick')}>
        {GRADES.map(grade => (
          <Chip
            key={grade}
            label={t(`profile.level.grades.${grade}`)}
            chosen={grade === chosenGrade}
            onPress={() => onChange(GRADE_PRESETS[grade])}
            style={styles.grade}
          />
        ))}
      </ChipGroup>
      <ChipGroup
        role="group"
        label={t('profile.level.skills')}
        error={skills.length === 0 ? t('profile.level.noSkill') : undefined}>
        {SKILLS.map(skill => (
          <SkillChip
            key={skill}
            skill={skill}
            role="checkbox"
            chosen={skills.includes(skill)}
            onPress={() => changeAndWiden({skills: toggled(skills, skill)})}
          />
        ))}
      </ChipGroup>
      {skills.some(usesTables) && (
        <ChipGroup
          role="group"
          label={t('profile.level.tables')}
          hint={
            justWidened
              ? t('profile.level.tablesWidened', {min, max})
              : t('profile.level.tablesHint')
          }>
          {TABLES.map(table => (
            <Chip
              key={table}
              role="checkbox"
              label={t('profile.level.table', {table})}
              chosen={tables.includes(table)}
              onPress={() => changeAndWiden({tables: toggled(tables, table)})}
              style={styles.table}>
              <Words variant="heading">{table}</Words>
            </Chip>
          ))}
        </ChipGroup>
      )}
      <Field label={t('profile.level.difficulty')}>
        <NumberPicker
          label={t('profile.level.difficulty')}
          options={DIFFICULTIES.map(value => ({
            value,
            label: t(`profile.level.difficulties.${value}`),
          }))}
          value={level.difficulty}
          onChange={difficulty => onChange({difficulty})}
        />
      </Field>
      <RangeFields range={level} onChange={onChange} />
      {isLegalLevel(level) && (
        <LevelPreview level={level} onChange={onChange} />
      )}
      <ToggleRow
        label={t('profile.level.mcOnly')}
        hint={t('profile.level.mcOnlyHint')}
        value={level.mcOnly}
        onChange={mcOnly => onChange({mcOnly})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grade: {flexBasis: '28%', flexGrow: 1, paddingHorizontal: 2},
  table: {flexBasis: '20%', flexGrow: 1, paddingHorizontal: 0},
});
