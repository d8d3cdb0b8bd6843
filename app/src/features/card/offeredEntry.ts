import type { CardText } from '@flashcard/core/model/card';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

// The entry of a refused duplicate passes to the existing card's screen through the query cache,
// which keeps the learner's text out of the URL and the browser's history.

/** Returns a function that stores the entry and returns the link to the card that offers it. */
export function useOfferEntry() {
  const queryClient = useQueryClient();
  return (cardId: string, entry: CardText) => {
    queryClient.setQueryData(['offeredEntry', cardId], entry);
    return `/card/${cardId}?duplicate=1` as const;
  };
}

export function useOfferedEntry(cardId: string): CardText | undefined {
  const { duplicate } = useLocalSearchParams<{ duplicate?: string }>();
  const { data } = useQuery<CardText>({ queryKey: ['offeredEntry', cardId], queryFn: skipToken });
  return duplicate ? data : undefined;
}
