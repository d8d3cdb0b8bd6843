import {
  createExamPlan,
  removeExamPlan,
  setExamPlan,
  type PlanChoices,
} from '@flashcard/core/collection/plan/examPlan';
import type { Wordbook } from '@flashcard/core/model/wordbook';
import { MAX_PLAN_DAYS } from '@flashcard/core/schedule/assessPlan';
import { getActivePlan } from '@flashcard/core/schedule/dailyShare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../ui/toast';
import { useWrite } from '../profile/useWrite';

type PlanDraft = Omit<PlanChoices, 'examDay'> & { examDay: number | null };

const EMPTY_DRAFT: PlanDraft = { examDay: null, minutesPerDay: 20, isExemptFromLimits: false };

/** The wordbook's active plan with the learner's unsaved edits applied. */
export function usePlanDraft(wordbook: Wordbook, today: number) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [edits, setEdits] = useState<Partial<PlanDraft>>({});
  const savedPlan = getActivePlan(wordbook.examPlan, today);
  const draft = { ...(savedPlan ?? EMPTY_DRAFT), ...edits };
  const { examDay } = draft;
  const minDay = savedPlan?.examDay === today ? today : today + 1;
  const maxDay = today + MAX_PLAN_DAYS;
  const isValid = examDay !== null && examDay >= minDay && examDay <= maxDay;
  const plan = isValid ? createExamPlan({ ...draft, examDay }, savedPlan, today) : null;

  return {
    draft,
    minDay,
    maxDay,
    /** Null while the date is missing or out of bounds. */
    plan,
    hasSavedPlan: savedPlan !== null,
    hasUnsavedPlan:
      examDay !== null &&
      (examDay !== savedPlan?.examDay ||
        draft.minutesPerDay !== savedPlan.minutesPerDay ||
        draft.isExemptFromLimits !== savedPlan.isExemptFromLimits),
    editDraft: (changes: Partial<PlanDraft>) => setEdits((current) => ({ ...current, ...changes })),
    async savePlan() {
      if (!plan) return;
      const { isSaved } = await runWrite((transaction) => setExamPlan(transaction, wordbook.id, plan));
      if (isSaved) showToast(t('plan.saved'));
    },
    async removePlan() {
      const { isSaved } = await runWrite((transaction) => removeExamPlan(transaction, wordbook.id), {
        undoMessage: t('plan.removed'),
      });
      if (isSaved) setEdits({});
    },
  };
}
