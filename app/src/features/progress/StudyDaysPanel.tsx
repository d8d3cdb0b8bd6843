import { getStreaks } from '@flashcard/core/collection/progress/activity';
import type { Progress } from '@flashcard/core/collection/progress/getProgress';
import { DAYS_PER_WEEK } from '@flashcard/core/collection/progress/periods';
import { useCalendars, Weekday } from 'expo-localization';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { sizes } from '../../ui/theme';
import { getCalendarDays } from './calendarDays';
import { ChartPanel } from './ChartPanel';
import { CalendarChart } from './charts/CalendarChart';

/** The width taken by the margins, the panel's padding and the weekday labels. */
const RESERVED_WIDTH = 100;
const MIN_WEEK_WIDTH = 20;
const MONDAY = 1;

/** The day on which the learner's week starts, counted from 0 for Sunday. */
function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  if (firstWeekday === null) return MONDAY;
  // On the web the library passes on Intl's numbering, in which Monday is 1 and Sunday is 7.
  return Platform.OS === 'web' ? firstWeekday % DAYS_PER_WEEK : firstWeekday - Weekday.SUNDAY;
}

export function StudyDaysPanel({ progress: { activity, today } }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatNumber, formatStudyDay } = useFormatters();
  const firstWeekday = useFirstWeekday();
  const contentWidth = Math.min(useWindowDimensions().width, sizes.contentWidth);
  const weekCount = Math.floor((contentWidth - RESERVED_WIDTH) / MIN_WEEK_WIDTH);
  const days = getCalendarDays(today, weekCount, firstWeekday);
  const { currentDays, longestDays } = getStreaks(activity, today);
  return (
    <ChartPanel
      title={t('progress.studyDays')}
      figure={formatNumber(currentDays)}
      caption={t('progress.streakCaption', { count: currentDays })}
      badge={
        longestDays > 1 && (
          <Badge tone="warning" icon={Flame} label={t('progress.longestStreak', { count: longestDays })} />
        )
      }
      summary={t('progress.studyDaysSummary', {
        count: days.filter((day) => activity.has(day)).length,
        date: formatStudyDay(days[0] ?? today),
      })}
      values={days.map((day) => ({ day, value: activity.get(day)?.answerCount ?? null })).reverse()}
      formatValue={(count) => t('progress.answerCount', { count })}
    >
      <CalendarChart days={days} activity={activity} />
    </ChartPanel>
  );
}
