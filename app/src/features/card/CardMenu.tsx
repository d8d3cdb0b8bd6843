import { deleteCards, setCardsSuspended } from '@flashcard/core/collection/cards';
import { moveCards } from '@flashcard/core/collection/moveCards';
import type { Card } from '@flashcard/core/model/card';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../ui/ActionMenu';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { useWrite } from '../profile/useWrite';
import { WordbookChooser } from '../wordbook/WordbookChooser';

export function CardMenu({ card, onDeleted }: { card: Card; onDeleted: () => void }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function moveCard(wordbookId: string) {
    const outcome = await runWrite((transaction) => moveCards(transaction, [card.id], wordbookId), {
      undoMessage: ({ movedCount }) => (movedCount > 0 ? t('selection.moved', { count: movedCount }) : null),
    });
    if (outcome.isSaved && outcome.result.skippedCount > 0) showToast(t('errors.duplicateTerm'), 'error');
  }

  async function deleteCard() {
    const { isSaved } = await runWrite((transaction) => deleteCards(transaction, [card.id]), {
      undoMessage: t('common.deleted', { name: card.term }),
    });
    if (isSaved) onDeleted();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('card.delete')} onPress={() => setOpenSheet('delete')} />
      <ActionMenu
        title={t('card.edit')}
        actions={[
          { title: t('selection.move'), icon: FolderInput, onPress: () => setOpenSheet('move') },
          {
            title: t(card.suspended ? 'card.resume' : 'card.suspend'),
            icon: card.suspended ? CirclePlay : CirclePause,
            onPress: () =>
              runWrite((transaction) => setCardsSuspended(transaction, [card.id], !card.suspended)),
          },
        ]}
      />
      {openSheet === 'move' && (
        <WordbookChooser
          title={t('selection.move')}
          selectedId={card.wordbookId}
          onSelect={moveCard}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('card.deleteTitle')}
          message={t('trash.retention')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteCard}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
