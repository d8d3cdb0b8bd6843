import type { PlanChoices } from '@flashcard/core/collection/plan/examPlan';
import type { ExamPlan } from '@flashcard/core/model/wordbook';
import { useTranslation } from 'react-i18next';
import { Panel, RowGroup } from '../../ui/Panel';
import { QueryFallback } from '../../ui/States';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { RecallRange } from './RecallRange';
import { ShortfallNotice } from './ShortfallNotice';
import { usePlanAssessment } from './usePlanAssessment';

interface PlanForecastProps {
  wordbookId: string;
  plan: ExamPlan;
  onChange: (changes: Partial<PlanChoices>) => void;
}

/** The forecast of a draft plan, with the changes that would improve it. */
export function PlanForecast({ wordbookId, plan, onChange }: PlanForecastProps) {
  const { t } = useTranslation();
  const assessment = usePlanAssessment(wordbookId, plan);
  if (!assessment.data) return <QueryFallback query={assessment} />;

  const { recall, peakShare, shortfall, unlimitedShare } = assessment.data;
  const minutesPerDay = shortfall?.cause === 'time' ? shortfall.minutesPerDay : null;
  const minutesAction =
    minutesPerDay === null
      ? undefined
      : { label: t('plan.useMinutes', { count: minutesPerDay }), onPress: () => onChange({ minutesPerDay }) };
  const { newCount, reviewCount } = unlimitedShare ?? peakShare;
  return (
    <>
      <Panel>
        <RecallRange recall={recall} />
        {peakShare.newCount > 0 && <Text>{t('plan.pace', { count: peakShare.newCount })}</Text>}
        <Text variant="caption" color="muted">
          {t('plan.estimate')}
        </Text>
      </Panel>
      <ShortfallNotice assessment={assessment.data} action={minutesAction} />
      {(unlimitedShare !== null || plan.isExemptFromLimits) && (
        <RowGroup>
          <SwitchRow
            title={t('plan.exempt')}
            subtitle={`${t('plan.exemptNeed', { newCount, reviewCount })}\n${t('plan.exemptScope')}`}
            value={plan.isExemptFromLimits}
            onChange={(isExemptFromLimits) => onChange({ isExemptFromLimits })}
          />
        </RowGroup>
      )}
    </>
  );
}
