import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFormats} from '../../hooks/useFormats';
import {useToday} from '../../hooks/useToday';
import {
  calendarWeeks,
  dateOfDay,
  type Learning,
  practiceOn,
  practiceThisWeek,
} from '../../progress';
import {Card} from '../common/Card';
import {Words} from '../common/Words';

interface DayCellProps {
  day: number;
  today: number;
  answered?: number;
}

function DayCell({day, today, answered}: DayCellProps): ReactElement {
  const {t} = useTranslation();
  const {longDate} = useFormats();
  const todayStyle = day === today && styles.today;
  if (!answered) {
    return (
      <View style={[styles.day, day <= today && styles.past, todayStyle]} />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.days.day', {
        date: longDate.format(dateOfDay(day)),
        count: answered,
      })}
      style={[styles.day, styles.practised, todayStyle]}>
      <Words variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {answered}
      </Words>
    </View>
  );
}

interface DaysCardProps {
  learning: Learning;
}

/** A calendar and not a streak, so that a day off takes nothing away. */
export function DaysCard({learning}: DaysCardProps): ReactElement {
  const {t} = useTranslation();
  const {weekday, date} = useFormats();
  const today = useToday();
  const weeks = calendarWeeks(today);
  return (
    <Card paper icon={CalendarCheck} title={t('progress.days.title')}>
      <Words variant="strong">
        {t('progress.days.total', {
          count: learning.daysPractised,
          week: practiceThisWeek(learning, today).days,
        })}
      </Words>
      <View style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {weeks[0].map(day => (
            <Words
              key={day}
              variant="caption"
              soft
              centered
              numberOfLines={1}
              style={styles.weekday}>
              {weekday.format(dateOfDay(day))}
            </Words>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(day => (
              <DayCell
                key={day}
                day={day}
                today={today}
                answered={practiceOn(learning, day)?.answered}
              />
            ))}
          </View>
        ))}
      </View>
      <Words variant="caption" soft>
        {t('progress.days.about', {date: date.format(dateOfDay(weeks[0][0]))})}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: {gap: SPACE.xs},
  week: {flexDirection: 'row', gap: SPACE.xs},
  weekday: {flex: 1},
  day: {
    flex: 1,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: COLORS.paperShade,
  },
  past: {backgroundColor: COLORS.paperShade},
  practised: {backgroundColor: COLORS.mint, borderColor: COLORS.mint},
  today: {borderColor: COLORS.ink},
});
