import { findCard, updateCard } from '@flashcard/core/collection/cards';
import type { Reader } from '@flashcard/core/collection/storage/database';
import { listTagLinks, listTags, setCardsTagged } from '@flashcard/core/collection/tags';
import { getWordbook } from '@flashcard/core/collection/wordbooks';
import { cardTextFields, getCardLanguages, type Card, type Sources } from '@flashcard/core/model/card';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../ui/goBack';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { QueryFallback } from '../../ui/States';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';
import { CardHistory } from '../progress/CardHistory';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { getTagNames } from '../tags/TagPicker';
import { CardEditor } from './CardEditor';
import { getCardChanges, toFormValues, type CardFormValues } from './cardForm';
import { CardMenu } from './CardMenu';
import { CardNotices } from './CardNotices';
import type { LookupContext } from './RefreshButton';
import { useEditorExit } from './useEditorExit';

interface EditedCard {
  card: Card;
  values: CardFormValues;
  context: LookupContext;
}

async function readEditedCard(reader: Reader, id: string): Promise<EditedCard | null> {
  const card = await findCard(reader, id);
  if (!card) return null;
  const wordbook = await getWordbook(reader, card.wordbookId);
  const tagIds = (await listTagLinks(reader, [id])).map((link) => link.tagId);
  const tagNames = (await listTags(reader)).filter((tag) => tagIds.includes(tag.id)).map((tag) => tag.name);
  return {
    card,
    values: toFormValues(card, tagNames),
    context: { ...getCardLanguages(card, wordbook), subject: wordbook.subject || undefined },
  };
}

function SourceCredits({ sources: { origins, credits } }: { sources: Sources }) {
  const { t } = useTranslation();
  const modelFields = cardTextFields
    .filter((field) => origins[field] === 'model')
    .map((field) => t(`field.${field}`));
  return (
    <Column>
      {modelFields.length > 0 && (
        <Text variant="caption" color="muted">
          {t('entry.aiFields', { names: modelFields.join(', ') })}
        </Text>
      )}
      {credits.length > 0 && (
        <Text variant="caption" color="muted">
          {t('entry.sources', { names: credits.join(', ') })}
        </Text>
      )}
    </Column>
  );
}

function ExistingCardEditor({ card, values, context }: EditedCard) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const exit = useEditorExit();

  async function saveCard(initial: CardFormValues, current: CardFormValues) {
    const tagNames = getTagNames(current.tags);
    const { isSaved } = await runWrite(async (transaction) => {
      await updateCard(transaction, card.id, getCardChanges(initial, current));
      await setCardsTagged(
        transaction,
        [card.id],
        initial.tags.names.filter((name) => !tagNames.includes(name)),
        false,
      );
      await setCardsTagged(
        transaction,
        [card.id],
        tagNames.filter((name) => !initial.tags.names.includes(name)),
        true,
      );
    });
    if (!isSaved) return;
    showToast(t('card.saved'));
    exit.exitEditor(goBack);
  }

  return (
    <CardEditor
      title={t('card.edit')}
      values={values}
      context={context}
      exit={exit}
      onSave={saveCard}
      actions={<CardMenu card={card} onDeleted={() => exit.exitEditor(goBack)} />}
      notices={<CardNotices card={card} />}
    >
      {card.sources && <SourceCredits sources={card.sources} />}
      <CardHistory cardId={card.id} />
    </CardEditor>
  );
}

export function EditCardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCollectionQuery(['editedCard', id], ['card', 'cardTag', 'tag'], (reader) =>
    readEditedCard(reader, id),
  );
  // A card that sync deletes during editing stays on screen, so the edit can be saved, which restores it.
  const [editedCard, setEditedCard] = useState<EditedCard | null>(null);
  if (query.data && !query.isFetching && query.data !== editedCard) setEditedCard(query.data);

  if (editedCard) return <ExistingCardEditor key={editedCard.card.id} {...editedCard} />;
  if (query.isSuccess && !query.isFetching) return <NotFoundScreen />;
  return (
    <Screen title={t('card.edit')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
