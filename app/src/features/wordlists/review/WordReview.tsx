import { limits } from '@flashcard/core/model/limits';
import { truncateText } from '@flashcard/core/model/text';
import type { WordbookForm } from '@flashcard/core/model/wordbook';
import type { ProposedWord } from '@flashcard/core/model/wordlist';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { RowList } from '../../../ui/RowList';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { TargetRow } from './TargetRow';
import { useAddWords } from './useAddWords';
import { useWordSelection } from './useWordSelection';
import { WordRow } from './WordRow';

interface WordReviewProps {
  source: 'list' | 'text' | 'topic';
  words: ProposedWord[];
  /** The wordbook to create by default. Its name may exceed the limit. */
  form: WordbookForm;
  /** Who chose the words. */
  note?: string;
  /** Shown above the Add button. */
  secondaryAction?: ReactNode;
}

export function WordReview({ source, words, form, note, secondaryAction }: WordReviewProps) {
  const { t } = useTranslation();
  const { rowsQuery, selectedRows, isSelected, toggleRow, setAllSelected } = useWordSelection(
    words,
    form.sourceLang,
    source === 'text',
  );
  const [wordbookId, setWordbookId] = useState<string>();
  const { progress, addWords } = useAddWords(openWordbook);
  const name = truncateText(form.name, limits.wordbookNameLength);
  const rowCount = rowsQuery.data?.length ?? 0;
  const hasSelection = selectedRows.length > 0;

  function openWordbook(id: string) {
    router.dismissTo('/');
    router.push(source === 'list' ? `/wordbook/${id}/plan` : `/wordbook/${id}`);
  }

  const header = (
    <Column gap="sm" style={layoutStyles.gutter}>
      {!!note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      <TargetRow defaultName={name} wordbookId={wordbookId} onChange={setWordbookId} />
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Text isBold>{t('wordlists.wordCount', { count: rowCount })}</Text>
        <Button
          variant="plain"
          label={t(hasSelection ? 'wordlists.untickAll' : 'wordlists.tickAll')}
          onPress={() => setAllSelected(!hasSelection)}
        />
      </Row>
    </Column>
  );
  const footer = (
    <>
      {progress === null ? (
        secondaryAction
      ) : (
        <ProgressBar label={t('wordlists.adding')} fraction={progress} />
      )}
      <Button
        label={t('wordlists.add', { count: selectedRows.length })}
        isDisabled={!hasSelection}
        isLoading={progress !== null}
        onPress={() =>
          addWords({ words: selectedRows.flatMap((row) => row.words), form: { ...form, name }, wordbookId })
        }
      />
    </>
  );

  return (
    <Screen
      title={source === 'list' ? form.name : t(`start.${source}`)}
      hasOwnScroll
      footer={rowCount > 0 && footer}
    >
      <RowList
        query={rowsQuery}
        header={header}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('wordlists.noNewWords')}
            message={t(source === 'text' ? 'wordlists.noNewWordsInText' : 'wordlists.noNewWordsInTopic')}
          />
        }
        renderRow={(row) => (
          <WordRow
            row={row}
            targetLang={form.targetLang}
            isChecked={isSelected(row)}
            onPress={() => toggleRow(row)}
          />
        )}
      />
    </Screen>
  );
}
