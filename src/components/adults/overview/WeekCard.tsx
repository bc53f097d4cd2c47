import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../config/tokens';
import {useFormats} from '../../../hooks/useFormats';
import {useProfilesByName} from '../../../hooks/useProfilesByName';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Loaded} from '../../../hooks/useStoreRead';
import {useToday} from '../../../hooks/useToday';
import {
  accuracyOf,
  dateOfDay,
  emptySummary,
  mondayOf,
  practiceThisWeek,
  sumTallies,
  type ProgressSummary,
  type Tally,
} from '../../../progress';
import {Card} from '../../common/Card';
import {EmptyState} from '../../common/EmptyState';
import {Words} from '../../common/Words';
import {Unready} from '../../progress/Unready';
import {Figures} from '../Figures';
import {NameList} from '../NameList';
import {PupilRow} from '../PupilRow';

type Summaries = Record<string, ProgressSummary>;

interface WeekProps {
  summaries: Summaries;
  broad: boolean;
}

/** In the order of their names: children are never ranked. */
function Week({summaries, broad}: WeekProps): ReactElement {
  const {t} = useTranslation();
  const {number, percent, longDate} = useFormats();
  const {landscape} = useScreenSize();
  const today = useToday();
  const weeks = useProfilesByName().map(profile => ({
    profile,
    ...practiceThisWeek(
      (summaries[profile.id] ?? emptySummary).learning,
      today,
    ),
  }));
  if (weeks.length === 0) {
    return (
      <EmptyState
        pose="greet"
        title={t('adults.noPupils')}
        message={t('adults.week.noPupils')}
      />
    );
  }
  const practised = weeks.filter(({answered}) => answered > 0);
  const since = {monday: longDate.format(dateOfDay(mondayOf(today)))};
  if (practised.length === 0) {
    return <Words soft>{t('adults.week.nobody', since)}</Words>;
  }
  const absent = weeks.flatMap(({profile, answered}) =>
    answered > 0 ? [] : profile,
  );
  const cell = broad && [styles.cell, landscape ? styles.third : styles.half];
  const total = sumTallies(practised);
  const accuracy = (tally: Tally): string =>
    percent.format(accuracyOf(tally) ?? 0);
  return (
    <>
      <Words variant="caption" soft>
        {t('adults.week.since', since)}
      </Words>
      <View style={[styles.totals, broad && styles.beside]}>
        <View style={broad && styles.fill}>
          <Figures
            figures={[
              {
                label: t('adults.week.practised', {count: practised.length}),
                value: t('adults.share', {
                  part: practised.length,
                  whole: weeks.length,
                }),
              },
              {
                label: t('adults.week.questions', {count: total.answered}),
                value: number.format(total.answered),
              },
              {label: t('adults.accuracy'), value: accuracy(total)},
            ]}
          />
        </View>
        {absent.length > 0 && (
          <View style={broad && styles.fill}>
            <NameList title={t('adults.week.notYet')} profiles={absent} />
          </View>
        )}
      </View>
      <View style={broad && styles.columns}>
        {practised.map(week => (
          <View key={week.profile.id} style={cell}>
            <PupilRow
              profile={week.profile}
              detail={[
                t('adults.week.answered', {count: week.answered}),
                // Kept whole when large text wraps the line.
                t('adults.week.days', {count: week.days}).replace(
                  ' ',
                  '\u00A0',
                ),
              ].join(' · ')}
              figure={t('adults.week.right', {percent: accuracy(week)})}
              share={accuracyOf(week)}
              framed={broad}
            />
          </View>
        ))}
      </View>
    </>
  );
}

interface WeekCardProps {
  summaries: Loaded<Summaries>;
  /** It has a tablet's whole width, and lists the pupils in columns. */
  broad: boolean;
}

export function WeekCard({summaries, broad}: WeekCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card paper icon={CalendarCheck} title={t('adults.week.title')}>
      <Unready read={summaries} failure={t('adults.unreadable')} />
      {summaries.value && <Week summaries={summaries.value} broad={broad} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {gap: SPACE.md},
  beside: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xl},
  fill: {flex: 1},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.xs,
    marginHorizontal: -SPACE.xs,
  },
  cell: {paddingHorizontal: SPACE.xs},
  // Just under, so that rounding never wraps a row early.
  half: {width: '49.9%'},
  third: {width: '33.3%'},
});
