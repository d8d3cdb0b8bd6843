import { getToday } from '@flashcard/core/schedule/studyDay';
import { useQuery } from '@tanstack/react-query';

/** The current study day. Like every query with `meta`, it is refreshed at the day rollover. */
export function useToday(): number {
  return useQuery({ queryKey: ['today'], queryFn: getToday, initialData: getToday, meta: { topics: [] } })
    .data;
}
