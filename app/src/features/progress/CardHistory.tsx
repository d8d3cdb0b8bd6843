import { getCardHistory, type PastReview } from '@flashcard/core/collection/progress/cardHistory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { QueryFallback } from '../../ui/States';
import { Text } from '../../ui/Text';
import { gradeTones } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import { useCollectionQuery } from '../profile/useCollectionQuery';

const COLLAPSED_REVIEW_COUNT = 5;

function ReviewRow({ review: { reviewedAt, grade, mode } }: { review: PastReview }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isCompact = useIsCompact();
  const gradeLabel = t(`grade.${grade}`);
  return (
    <ListRow
      title={mode === 'triage' || mode === 'sibling' ? t(`progress.${mode}`) : t(`practiceMode.${mode}`)}
      subtitle={formatDateTime(reviewedAt)}
      value={isCompact ? gradeLabel : undefined}
      trailing={!isCompact && <Badge tone={gradeTones[grade]} label={gradeLabel} />}
    />
  );
}

export function CardHistory({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const { formatPercent, formatStudyDay } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const history = useCollectionQuery(['cardHistory', cardId], ['card', 'reviewLog'], (reader) =>
    getCardHistory(reader, cardId),
  );
  if (history.data === undefined) return <QueryFallback query={history} />;
  if (history.data === null) return null;
  const { recallProbability, dueDay, today, reviews } = history.data;
  const shownReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT);
  return (
    <Section title={t('progress.history')}>
      {recallProbability === null && reviews.length === 0 && (
        <Text color="muted">{t('progress.notStudied')}</Text>
      )}
      {recallProbability !== null && (
        <RowGroup>
          <ListRow title={t('progress.recallChance')} value={formatPercent(recallProbability)} />
          {dueDay !== null && (
            <ListRow
              title={t('progress.nextReview')}
              value={dueDay === today ? t('progress.today') : formatStudyDay(dueDay)}
            />
          )}
        </RowGroup>
      )}
      {reviews.length > 0 && (
        <RowGroup>
          {shownReviews.map((review) => (
            <ReviewRow key={review.id} review={review} />
          ))}
        </RowGroup>
      )}
      {shownReviews.length < reviews.length && (
        <Button variant="plain" label={t('progress.showAllReviews')} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
