import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DAILY_GOALS} from '../../config/profiles';
import {useOfflineVoice} from '../../hooks/useOfflineVoice';
import {HELP_LEVELS, type Profile} from '../../types/profile';
import {OneChoice} from '../common/ChipGroup';
import {ToggleRow} from '../common/ToggleRow';

type Support = Pick<Profile, 'help' | 'readAloud' | 'dailyGoal'>;

interface HelpFieldsProps {
  support: Support;
  onChange(change: Partial<Support>): void;
}

export function HelpFields({support, onChange}: HelpFieldsProps): ReactElement {
  const {t} = useTranslation();
  const hasVoice = useOfflineVoice();
  return (
    <>
      <OneChoice
        label={t('profile.help.puzzle')}
        hint={t(`profile.help.${support.help}Hint`)}
        options={HELP_LEVELS.map(value => ({
          value,
          label: t(`profile.help.${value}`),
        }))}
        value={support.help}
        onChange={help => onChange({help})}
      />
      <ToggleRow
        label={t('profile.help.readAloud')}
        hint={t(
          hasVoice === false
            ? 'profile.help.noVoice'
            : 'profile.help.readAloudHint',
        )}
        value={support.readAloud}
        onChange={readAloud => onChange({readAloud})}
      />
      <OneChoice<number | undefined>
        label={t('profile.help.goal')}
        options={[
          {value: undefined, label: t('profile.help.noGoal')},
          ...DAILY_GOALS.map(value => ({value, label: String(value)})),
        ]}
        value={support.dailyGoal}
        onChange={dailyGoal => onChange({dailyGoal})}
      />
    </>
  );
}
