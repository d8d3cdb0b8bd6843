import type { PlanAssessment, Shortfall } from '@flashcard/core/schedule/assessPlan';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import type { ButtonProps } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Says why a plan falls short and what would suffice. Renders nothing for a plan that suffices. */
export function ShortfallNotice({
  assessment,
  action,
}: {
  assessment: PlanAssessment;
  action?: ButtonProps;
}) {
  const { t } = useTranslation();
  const { formatStudyDay } = useFormatters();
  const { shortfall, uncoveredCount } = assessment;
  if (!shortfall) return null;

  function listRemedies(shortfall: Shortfall): string[] {
    if (shortfall.cause === 'limits') return [t('plan.enoughWithoutLimits')];
    const { minutesPerDay, examDay, needsExemption } = shortfall;
    const remedies: string[] = [];
    if (minutesPerDay !== null) remedies.push(t('plan.enoughMinutes', { count: minutesPerDay }));
    if (examDay !== null) remedies.push(t('plan.enoughByDate', { date: formatStudyDay(examDay) }));
    if (needsExemption) remedies.push(t('plan.alsoPastLimits'));
    return remedies.length > 0 ? remedies : [t('plan.fewerWords')];
  }

  const sentences = listRemedies(shortfall);
  if (uncoveredCount > 0) sentences.unshift(t('plan.uncovered', { count: uncoveredCount }));
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={t(`plan.shortfall.${shortfall.cause}`)}
      detail={sentences.join('\n')}
      action={action}
    />
  );
}
