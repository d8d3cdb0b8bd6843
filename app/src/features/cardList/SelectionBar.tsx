import { listCardIds } from '@flashcard/core/collection/cardList';
import { deleteCards, setCardsSuspended } from '@flashcard/core/collection/cards';
import { moveCards } from '@flashcard/core/collection/moveCards';
import { setCardsTagged } from '@flashcard/core/collection/tags';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Eraser from 'lucide-react-native/icons/eraser';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useCollection } from '../profile/profileContext';
import { useWrite } from '../profile/useWrite';
import { TagPickerSheet } from '../tags/TagPickerSheet';
import { WordbookChooser } from '../wordbook/WordbookChooser';
import type { CardBrowserState } from './useCardBrowser';

export function SelectionBar({
  browser: { filter, selectedIds, setSelectedIds },
}: {
  browser: CardBrowserState;
}) {
  const { t } = useTranslation();
  const collection = useCollection();
  const runWrite = useWrite();
  const [openSheet, setOpenSheet] = useState<'actions' | 'addTags' | 'removeTags' | 'move' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const ids = [...(selectedIds ?? [])];
  const count = ids.length;

  const applyToSelection: typeof runWrite = async (work, options) => {
    const outcome = await runWrite(work, options);
    if (outcome.isSaved) setSelectedIds(null);
    return outcome;
  };

  async function selectAll() {
    setSelectedIds(new Set(await collection.read((reader) => listCardIds(reader, filter))));
  }

  function suspendSelection(suspended: boolean) {
    const undoMessage = t(suspended ? 'selection.suspended' : 'selection.resumed', { count });
    void applyToSelection((transaction) => setCardsSuspended(transaction, ids, suspended), { undoMessage });
  }

  function deleteSelection() {
    void applyToSelection((transaction) => deleteCards(transaction, ids), {
      undoMessage: t('selection.deleted', { count }),
    });
  }

  function moveSelection(wordbookId: string) {
    void applyToSelection((transaction) => moveCards(transaction, ids, wordbookId), {
      undoMessage: ({ movedCount, skippedCount }) =>
        skippedCount > 0
          ? t('selection.movedAndSkipped', { movedCount, skippedCount })
          : t('selection.moved', { count: movedCount }),
    });
  }

  function tagSelection(tagNames: string[], isTagged: boolean) {
    void applyToSelection((transaction) => setCardsTagged(transaction, ids, tagNames, isTagged), {
      undoMessage: t('selection.tagged', { count }),
    });
  }

  return (
    <>
      <Row wraps>
        <IconButton icon={X} label={t('selection.stop')} onPress={() => setSelectedIds(null)} />
        <Text isBold aria-live="polite" style={{ flexGrow: 1 }}>
          {t('selection.count', { count })}
        </Text>
        <Button variant="plain" label={t('selection.selectAll')} onPress={selectAll} />
      </Row>
      <Button
        label={t('selection.chooseAction')}
        isDisabled={count === 0}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={t('common.cardCount', { count })}
          onClose={closeSheet}
          actions={[
            { title: t('selection.addTags'), icon: Tag, onPress: () => setOpenSheet('addTags') },
            { title: t('selection.removeTags'), icon: Eraser, onPress: () => setOpenSheet('removeTags') },
            { title: t('selection.move'), icon: FolderInput, onPress: () => setOpenSheet('move') },
            { title: t('card.suspend'), icon: CirclePause, onPress: () => suspendSelection(true) },
            { title: t('card.resume'), icon: CirclePlay, onPress: () => suspendSelection(false) },
            { title: t('common.delete'), icon: Trash, isDestructive: true, onPress: deleteSelection },
          ]}
        />
      )}
      {openSheet === 'move' && (
        <WordbookChooser title={t('selection.move')} onSelect={moveSelection} onClose={closeSheet} />
      )}
      {(openSheet === 'addTags' || openSheet === 'removeTags') && (
        <TagPickerSheet
          title={t(`selection.${openSheet}`)}
          allowsNew={openSheet === 'addTags'}
          onConfirm={(names) => tagSelection(names, openSheet === 'addTags')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
