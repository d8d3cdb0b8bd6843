import { mergeWordbooks } from '@flashcard/core/collection/moveCards';
import { markWordbookUsed, type ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { CardBrowser } from '../cardList/CardBrowser';
import { SelectionBar } from '../cardList/SelectionBar';
import { useCardBrowser } from '../cardList/useCardBrowser';
import { CompletionNotice } from '../completion/CompletionNotice';
import { useHomeCounts } from '../home/useHomeCounts';
import { useWrite } from '../profile/useWrite';
import { formatLanguagePair } from './formatLanguagePair';
import { WordbookGate } from './WordbookGate';
import { WordbookMenu } from './WordbookMenu';

function DuplicateNameNotice({ sourceId, targetId }: { sourceId: string; targetId: string }) {
  const { t } = useTranslation();
  const runWrite = useWrite();

  function mergeIntoTarget() {
    router.replace(`/wordbook/${targetId}`);
    void runWrite((transaction) => mergeWordbooks(transaction, sourceId, targetId), {
      undoMessage: t('common.merged'),
    });
  }

  return (
    <Notice
      tone="warning"
      message={t('wordbook.duplicateName')}
      action={{ label: t('common.merge'), onPress: mergeIntoTarget }}
    />
  );
}

function WordbookDetail({ wordbook }: { wordbook: ListedWordbook }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const browser = useCardBrowser(wordbook.id);
  const cardCount = useHomeCounts().data?.byWordbookId[wordbook.id]?.cardCount ?? 0;
  const openNewCard = () => router.push(`/card/new?wordbookId=${wordbook.id}`);
  const studyButton = cardCount > 0 && (
    <Button label={t('wordbook.study')} onPress={() => router.push(`/study?wordbookId=${wordbook.id}`)} />
  );

  async function openTranslate() {
    await runWrite((transaction) => markWordbookUsed(transaction, wordbook.id));
    router.dismissTo('/translate');
  }

  return (
    <Screen
      title={wordbook.displayName}
      hasOwnScroll
      actions={
        <>
          <IconButton icon={Plus} label={t('wordbook.addCard')} onPress={openNewCard} />
          <WordbookMenu
            wordbook={wordbook}
            cardCount={cardCount}
            onSelectCards={() => browser.setSelectedIds(new Set())}
          />
        </>
      }
      footer={browser.selectedIds ? <SelectionBar browser={browser} /> : studyButton}
    >
      <CardBrowser
        browser={browser}
        header={
          <>
            <Text
              variant="caption"
              color="muted"
            >{`${formatLanguagePair(wordbook, t)} · ${t('common.cardCount', { count: cardCount })}`}</Text>
            <CompletionNotice wordbookId={wordbook.id} />
            {wordbook.duplicateOfId !== null && (
              <DuplicateNameNotice sourceId={wordbook.id} targetId={wordbook.duplicateOfId} />
            )}
          </>
        }
        emptyState={
          <EmptyState icon={BookOpen} title={t('wordbook.emptyTitle')} message={t('wordbook.emptyMessage')}>
            <Button label={t('home.lookUp')} onPress={openTranslate} />
            <Button variant="secondary" label={t('wordbook.addCardManually')} onPress={openNewCard} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function WordbookScreen() {
  return <WordbookGate content={WordbookDetail} />;
}
