import { getForecastInputs } from '@flashcard/core/collection/plan/examPlan';
import type { ExamPlan } from '@flashcard/core/model/wordbook';
import { assessPlan } from '@flashcard/core/schedule/assessPlan';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { STUDY_TOPICS } from '../home/useHomeCounts';
import { useCollection } from '../profile/profileContext';

/** `plan` need not be saved. The forecast runs after the read, so it does not hold the collection's queue. */
export function usePlanAssessment(wordbookId: string, plan: ExamPlan) {
  const collection = useCollection();
  return useQuery({
    queryKey: ['planAssessment', wordbookId, plan],
    queryFn: async () =>
      assessPlan(await collection.read((reader) => getForecastInputs(reader, wordbookId)), plan),
    placeholderData: keepPreviousData,
    meta: { topics: STUDY_TOPICS },
    subscribed: useIsFocused(),
  });
}
