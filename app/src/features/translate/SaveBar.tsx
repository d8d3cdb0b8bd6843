import { addCard, findCardsByTerm } from '@flashcard/core/collection/cards';
import { queueNewCards } from '@flashcard/core/collection/lookup/completionQueue';
import type { Transaction } from '@flashcard/core/collection/storage/transaction';
import { ensureWordbook, getWordbook, type ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { toLookedUpCard } from '@flashcard/core/model/cardFromLookup';
import type { LookupRequest, LookupResult } from '@flashcard/core/model/lookup';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { sizes, useTheme } from '../../ui/theme';
import { useOfferEntry } from '../card/offeredEntry';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';
import { WordbookChooser } from '../wordbook/WordbookChooser';

interface SaveBarProps {
  request: LookupRequest;
  result: LookupResult;
  excludedMeanings: string[];
  /** The last-used wordbook; undefined if there is none yet. */
  wordbook: ListedWordbook | undefined;
}

export function SaveBar({ request, result, excludedMeanings, wordbook }: SaveBarProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const runWrite = useWrite();
  const offerEntry = useOfferEntry();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: isSaved = false } = useCollectionQuery(
    ['isSaved', wordbook?.id, result.headword],
    ['card'],
    async (reader) =>
      wordbook ? (await findCardsByTerm(reader, wordbook.id, result.headword)).length > 0 : false,
  );
  const meanings = result.meanings.filter((meaning) => !excludedMeanings.includes(meaning));
  const entry = toLookedUpCard({ ...result, meanings }, request);

  async function saveEntry(transaction: Transaction, chosenId: string | undefined) {
    const wordbookId =
      chosenId ??
      (await ensureWordbook(transaction, {
        name: t('wordbook.defaultName'),
        sourceLang: result.sourceLang,
        targetLang: request.targetLang,
      }));
    const { id, isDuplicate } = await addCard(transaction, { ...entry, wordbookId });
    if (!isDuplicate && ['streaming', 'unavailable', 'quotaExceeded'].includes(result.modelStatus)) {
      const mode = meanings.length < result.meanings.length ? 'keepMeaning' : 'replaceUnedited';
      await queueNewCards(transaction, [{ cardId: id, mode, request }]);
    }
    return { id, isDuplicate, name: (await getWordbook(transaction, wordbookId)).name };
  }

  async function addToWordbook(chosenId?: string) {
    const outcome = await runWrite((transaction) => saveEntry(transaction, chosenId), {
      undoMessage: ({ isDuplicate, name }) => (isDuplicate ? null : t('translate.added', { name })),
    });
    if (outcome.isSaved && outcome.result.isDuplicate) {
      router.push(offerEntry(outcome.result.id, entry));
    }
  }

  const name = wordbook?.displayName ?? t('wordbook.defaultName');
  return (
    <>
      <Text
        variant="caption"
        color={isSaved ? 'success' : 'muted'}
        isBold={isSaved}
        align="center"
        numberOfLines={2}
      >
        {t(isSaved ? 'translate.alreadyIn' : 'translate.savesTo', { name })}
      </Text>
      <Row gap="sm" style={{ alignItems: 'stretch' }}>
        <Button
          variant={isSaved ? 'secondary' : 'primary'}
          icon={isSaved ? Check : Plus}
          label={t(isSaved ? 'translate.openCard' : 'translate.add')}
          style={layoutStyles.flexible}
          onPress={addToWordbook}
          onLongPress={() => setIsChoosing(true)}
        />
        <IconButton
          icon={ChevronDown}
          color="accent"
          label={t('translate.chooseWordbook')}
          style={{
            width: sizes.primaryButton,
            minHeight: sizes.primaryButton,
            borderRadius: sizes.radius,
            backgroundColor: tints.accent,
          }}
          onPress={() => setIsChoosing(true)}
        />
      </Row>
      {isChoosing && (
        <WordbookChooser
          title={t('translate.add')}
          selectedId={wordbook?.id}
          onSelect={addToWordbook}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
