import { listCardIds } from '@flashcard/core/collection/cardList';
import { queueCardRefresh } from '@flashcard/core/collection/lookup/completionQueue';
import { deleteWordbook, type ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileInput from 'lucide-react-native/icons/file-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../ui/ActionMenu';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { goBack } from '../../ui/goBack';
import { showToast } from '../../ui/toast';
import { useWrite } from '../profile/useWrite';
import { PracticeModeSheet } from './PracticeModeSheet';
import { WordbookFormSheet } from './WordbookFormSheet';

interface WordbookMenuProps {
  wordbook: ListedWordbook;
  cardCount: number;
  onSelectCards: () => void;
}

export function WordbookMenu({ wordbook, cardCount, onSelectCards }: WordbookMenuProps) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [openSheet, setOpenSheet] = useState<'edit' | 'practice' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, displayName: name } = wordbook;

  async function refreshCards() {
    const outcome = await runWrite(async (transaction) =>
      queueCardRefresh(transaction, await listCardIds(transaction, { wordbookId: id })),
    );
    if (outcome.isSaved && outcome.result === 0) showToast(t('completion.nothingToFill'));
  }

  function confirmDeletion() {
    goBack();
    void runWrite((transaction) => deleteWordbook(transaction, id), {
      undoMessage: t('common.deleted', { name }),
    });
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          { title: t('practiceMode.title'), icon: Dumbbell, onPress: () => setOpenSheet('practice') },
          cardCount > 0 && {
            title: t('wordbook.examPlan'),
            icon: CalendarClock,
            onPress: () => router.push(`/wordbook/${id}/plan`),
          },
          cardCount > 0 && {
            title: t('wordbook.quickSort'),
            icon: Zap,
            onPress: () => router.push(`/wordbook/${id}/sort`),
          },
          cardCount > 0 && { title: t('selection.start'), icon: ListChecks, onPress: onSelectCards },
          cardCount > 0 && { title: t('completion.refresh'), icon: Sparkles, onPress: refreshCards },
          {
            title: t('start.import'),
            icon: FileInput,
            onPress: () => router.push(`/import?wordbookId=${id}`),
          },
          {
            title: t('wordbook.export'),
            icon: Share,
            onPress: () => router.push(`/export?wordbookId=${id}`),
          },
          { title: t('wordbook.edit'), icon: Pencil, onPress: () => setOpenSheet('edit') },
          {
            title: t('wordbook.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'edit' && <WordbookFormSheet wordbook={wordbook} onClose={closeSheet} />}
      {openSheet === 'practice' && <PracticeModeSheet wordbook={wordbook} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('common.deleteQuestion', { name })}
          message={t('wordbook.deleteMessage', { count: cardCount })}
          confirmLabel={t('wordbook.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
