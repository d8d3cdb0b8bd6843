import { setCardsSuspended } from '@flashcard/core/collection/cards';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../ui/ActionMenu';
import { useWrite } from '../profile/useWrite';
import { PracticeModeSheet } from '../wordbook/PracticeModeSheet';
import type { Prompt } from './readStudyStep';

export function StudyMenu({ prompt: { card, wordbook } }: { prompt: Prompt }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [isChoosingMode, setIsChoosingMode] = useState(false);

  function suspendCard() {
    void runWrite((transaction) => setCardsSuspended(transaction, [card.id], true), {
      undoMessage: t('selection.suspended', { count: 1 }),
    });
  }

  return (
    <>
      <ActionMenu
        title={wordbook.name}
        actions={[
          { title: t('card.edit'), icon: Pencil, onPress: () => router.push(`/card/${card.id}`) },
          { title: t('study.suspendCard'), icon: CirclePause, onPress: suspendCard },
          { title: t('practiceMode.title'), icon: Dumbbell, onPress: () => setIsChoosingMode(true) },
        ]}
      />
      {isChoosingMode && <PracticeModeSheet wordbook={wordbook} onClose={() => setIsChoosingMode(false)} />}
    </>
  );
}
