import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {initialAmendments, type Newcomer} from '../../../classroom/classList';
import {NAME_MAX_LENGTH} from '../../../config/limits';
import type {ClassListDraft} from '../../../hooks/useClassList';
import {Card} from '../../common/Card';
import {ChipGroup, OneChoice} from '../../common/ChipGroup';
import {Notice} from '../../common/Notice';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {NewcomerChip} from './NewcomerChip';
import {NewcomerDialog} from './NewcomerDialog';

interface DraftProps {
  draft: ClassListDraft;
}

function Newcomers({draft}: DraftProps): ReactElement {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<Newcomer>();
  const {newcomers} = draft;
  const included = newcomers.filter(each => each.included);
  const initials = initialAmendments(newcomers);
  const error = included.some(({faulty}) => faulty)
    ? t('adults.list.faulty', {max: NAME_MAX_LENGTH})
    : undefined;
  return (
    <>
      {included.some(
        ({hasNamesake, name}) => hasNamesake && /\d$/.test(name),
      ) && (
        <Notice icon={Users} message={t('adults.list.namesakes')}>
          {Object.keys(initials).length > 0 && (
            <Pill
              label={t('adults.list.useInitials')}
              onPress={() => draft.amend(initials)}
            />
          )}
        </Notice>
      )}
      <ChipGroup
        role="group"
        label={
          included.length > 0
            ? t('adults.list.found', {count: included.length})
            : t('adults.list.nobodyNew')
        }
        hint={t('adults.list.tapHint')}
        error={error}>
        {newcomers.map(newcomer => (
          <NewcomerChip
            key={newcomer.key}
            newcomer={newcomer}
            onPress={() => setOpened(newcomer)}
          />
        ))}
      </ChipGroup>
      {opened && (
        <NewcomerDialog
          newcomer={opened}
          takenNames={draft.namesBeside(opened)}
          onAmend={amendment => draft.amend({[opened.key]: amendment})}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

/** Who the list would add, and the one question that it may raise. */
export function PreviewCard({draft}: DraftProps): ReactElement {
  const {t} = useTranslation();
  const {list} = draft;
  const example = list.status === 'refused' ? undefined : list.example;
  return (
    <Card paper icon={ListChecks} title={t('adults.list.preview')}>
      {list.status === 'refused' && (
        <Words soft>{t('adults.list.forms')}</Words>
      )}
      {example && (
        <OneChoice
          label={t('adults.list.unclear', {line: example.join(', ')})}
          hint={t('adults.list.unclearHint')}
          options={[
            ...example.map((name, value) => ({
              value,
              label: t('adults.list.oneChild', {name}),
            })),
            {
              value: 'each' as const,
              label: t('adults.list.children', {count: example.length}),
            },
          ]}
          value={draft.reading}
          onChange={draft.setReading}
        />
      )}
      {list.status === 'read' && <Newcomers draft={draft} />}
      {list.status === 'read' && list.skipped.length > 0 && (
        <Words variant="caption" soft>
          {t('adults.list.skipped', {
            count: list.skipped.length,
            lines: list.skipped.join(' · '),
          })}
        </Words>
      )}
    </Card>
  );
}
