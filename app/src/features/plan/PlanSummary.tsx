import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import type { ExamPlan } from '@flashcard/core/model/wordbook';
import { getActivePlan } from '@flashcard/core/schedule/dailyShare';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { QueryFallback } from '../../ui/States';
import { spacing } from '../../ui/theme';
import { useHomeCounts } from '../home/useHomeCounts';
import { RecallRange } from './RecallRange';
import { ShortfallNotice } from './ShortfallNotice';
import { usePlanAssessment } from './usePlanAssessment';
import { useToday } from './useToday';

function ForecastSummary({ wordbookId, plan }: { wordbookId: string; plan: ExamPlan }) {
  const assessment = usePlanAssessment(wordbookId, plan);
  if (!assessment.data) return <QueryFallback query={assessment} />;
  return (
    <Column gap="md" style={{ padding: spacing.lg }}>
      <RecallRange recall={assessment.data.recall} />
      <ShortfallNotice assessment={assessment.data} />
    </Column>
  );
}

/** Renders nothing unless the wordbook has an active exam plan. */
export function PlanSummary({ wordbook }: { wordbook: ListedWordbook }) {
  const { t } = useTranslation();
  const today = useToday();
  const counts = useHomeCounts().data?.byWordbookId[wordbook.id];
  const plan = getActivePlan(wordbook.examPlan, today);
  if (!plan || !counts) return null;

  const daysLeft = plan.examDay - today;
  const shareCount = counts.due.totalCount;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarDays}
        title={t('wordbook.examPlan')}
        subtitle={wordbook.displayName}
        value={daysLeft > 0 ? t('plan.daysLeft', { count: daysLeft }) : t('plan.examToday')}
        onPress={() => router.push(`/wordbook/${wordbook.id}/plan`)}
      />
      <ListRow
        icon={BookOpen}
        title={t('plan.todayShare')}
        value={shareCount > 0 ? t('common.cardCount', { count: shareCount }) : t('home.doneForToday')}
        onPress={() => router.push(`/study?wordbookId=${wordbook.id}`)}
      />
      {counts.cardCount > 0 && <ForecastSummary wordbookId={wordbook.id} plan={plan} />}
    </RowGroup>
  );
}
