import { findCardsByTerm, updateCard } from '@flashcard/core/collection/cards';
import { mergeDuplicateCards } from '@flashcard/core/collection/mergeCards';
import type { Card } from '@flashcard/core/model/card';
import { addsMeaningOrReading, joinCardText } from '@flashcard/core/model/joinCardText';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';
import { EarlierVersions } from './EarlierVersions';
import { useOfferedEntry } from './offeredEntry';

function OfferedEntryNotice({ card }: { card: Card }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const entry = useOfferedEntry(card.id);
  if (!entry) return null;
  if (!addsMeaningOrReading(card, entry) && card.notes.includes(entry.notes))
    return <Notice message={t('errors.duplicateTerm')} />;
  const addEntry = () =>
    runWrite((transaction) => updateCard(transaction, card.id, joinCardText(card, entry)), {
      undoMessage: t('card.saved'),
    });
  return (
    <Notice
      message={t('card.offerTitle')}
      detail={[entry.phonetic, entry.meaning, entry.notes].filter(Boolean).join('\n')}
      action={{ label: t('card.offerAction'), onPress: addEntry }}
    />
  );
}

function DuplicateCardNotice({ card }: { card: Card }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { data: sameTermCards = [] } = useCollectionQuery(
    ['sameTerm', card.wordbookId, card.term],
    ['card'],
    (reader) => findCardsByTerm(reader, card.wordbookId, card.term),
  );

  async function mergeCards() {
    const outcome = await runWrite((transaction) => mergeDuplicateCards(transaction, card), {
      undoMessage: t('common.merged'),
    });
    if (outcome.isSaved) router.setParams({ id: outcome.result });
  }

  return (
    sameTermCards.length > 1 && (
      <Notice
        tone="warning"
        message={t('card.duplicate')}
        action={{ label: t('common.merge'), onPress: mergeCards }}
      />
    )
  );
}

export function CardNotices({ card }: { card: Card }) {
  const { t } = useTranslation();
  return (
    <>
      <OfferedEntryNotice card={card} />
      <DuplicateCardNotice card={card} />
      {card.suspended && <Notice tone="muted" icon={CirclePause} message={t('card.suspendedNotice')} />}
      <EarlierVersions cardId={card.id} />
    </>
  );
}
