import Play from 'lucide-react-native/icons/play';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {codeInLink} from '../../../classroom/activityLink';
import {ACTIVITIES_ROW} from '../../../classroom/rows';
import {RECENT_ACTIVITIES} from '../../../config/classroom';
import type {ActivitySearch} from '../../../hooks/useActivitySearch';
import {useDeviceRow} from '../../../hooks/useDeviceRow';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useToday} from '../../../hooks/useToday';
import {dayOf} from '../../../progress';
import {CatCard} from '../../common/CatCard';
import {CodeField} from '../../common/CodeField';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {Page} from '../../layout/Page';
import {ActivityTile} from '../ActivityTile';

interface CodePageProps {
  /** The last one sent, or the one in a link. */
  code: string | undefined;
  status: ActivitySearch['status'];
  onSubmit(code: string): void;
}

export function CodePage({
  code,
  status,
  onSubmit,
}: CodePageProps): ReactElement {
  const {t} = useTranslation();
  const {tablet} = useScreenSize();
  const today = useToday();
  const [typed, setTyped] = useState(code ?? '');
  useEffect(() => setTyped(code ?? ''), [code]);
  const recent = (useDeviceRow(ACTIVITIES_ROW).value ?? [])
    .slice(0, RECENT_ACTIVITIES.count)
    .filter(({addedAt}) => today - dayOf(addedAt) < RECENT_ACTIVITIES.days);
  const looking = status === 'looking';
  const submit = (): void => onSubmit(codeInLink(typed) ?? typed);
  const error = t(
    typed.trim() ? 'adults.activity.unknown' : 'adults.activity.empty',
  );
  return (
    <Page narrow centered={tablet} title={t('home.activity')}>
      <CatCard paper>
        <CodeField
          label={t('adults.activity.field')}
          hint={t('adults.activity.fieldHint')}
          error={status === 'unknown' && typed === code ? error : undefined}
          value={typed}
          onChange={setTyped}
          onSubmit={submit}
        />
        <Pill
          big
          tone="sun"
          icon={Play}
          label={t(
            looking ? 'adults.activity.looking' : 'adults.activity.start',
          )}
          disabled={looking}
          onPress={submit}
        />
      </CatCard>
      {recent.length > 0 && (
        <Words variant="heading" role="heading">
          {t('adults.activity.recent')}
        </Words>
      )}
      {recent.map(activity => (
        <ActivityTile
          key={activity.id}
          activity={activity}
          onPress={() => onSubmit(activity.id)}
        />
      ))}
    </Page>
  );
}
