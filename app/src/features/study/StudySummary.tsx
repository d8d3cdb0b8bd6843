import { getTomorrowCounts } from '@flashcard/core/collection/study/dueCounts';
import { selectHardCards } from '@flashcard/core/collection/study/selectionQueue';
import { AGAIN } from '@flashcard/core/model/schedule';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { EmptyState } from '../../ui/States';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { STUDY_TOPICS } from '../home/useHomeCounts';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import type { GradedAnswer } from './useStudySession';

/** The end of a session, or "All caught up" if there was nothing to study. */
export function StudySummary({
  answers,
  wordbookId,
}: {
  answers: GradedAnswer[];
  wordbookId: string | null;
}) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { data } = useCollectionQuery(['studySummary', wordbookId], STUDY_TOPICS, async (reader) => ({
    tomorrowCount: (await getTomorrowCounts(reader, wordbookId)).totalCount,
    hasHardCards: (await selectHardCards(reader, wordbookId)).length > 0,
  }));
  const hasStudied = answers.length > 0;
  const title = t(hasStudied ? 'study.finished' : 'study.caughtUp');
  useAnnouncement(title);

  const openHardCards = () =>
    router.replace({ pathname: '/study', params: { hard: '1', ...(wordbookId && { wordbookId }) } });
  return (
    <EmptyState
      icon={hasStudied ? PartyPopper : CheckCheck}
      tone="success"
      title={title}
      message={hasStudied ? undefined : t('study.caughtUpMessage')}
    >
      <RowGroup>
        {hasStudied && (
          <ListRow
            title={t('study.cardsReviewed')}
            value={formatNumber(new Set(answers.map((answer) => answer.card.id)).size)}
          />
        )}
        {hasStudied && (
          <ListRow
            title={t('study.accuracy')}
            value={formatPercent(answers.filter((answer) => answer.grade !== AGAIN).length / answers.length)}
          />
        )}
        <ListRow title={t('study.dueTomorrow')} value={data && formatNumber(data.tomorrowCount)} />
      </RowGroup>
      {!hasStudied && data?.hasHardCards && (
        <Button variant="secondary" label={t('study.hardCards')} onPress={openHardCards} />
      )}
    </EmptyState>
  );
}
