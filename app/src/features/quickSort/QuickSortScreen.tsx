import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { EmptyState, QueryFallback } from '../../ui/States';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import { WordbookGate } from '../wordbook/WordbookGate';
import { useDoubleTapGuard } from '../study/useDoubleTapGuard';
import { useShortcuts } from '../study/useShortcuts';
import { SortCard } from './SortCard';
import { useQuickSort } from './useQuickSort';

function DecisionButtons({ onDecide }: { onDecide: (isKnown: boolean) => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { recordTap, runUnlessRepeat } = useDoubleTapGuard();
  useShortcuts({ 1: () => onDecide(false), 2: () => onDecide(true) });
  const Container = isCompact ? Column : Row;
  const style = !isCompact && { flex: 1, minHeight: sizes.gradeButton };
  return (
    <Container gap="sm" onStartShouldSetResponderCapture={recordTap}>
      <Button
        variant="secondary"
        label={t('quickSort.learn')}
        style={style}
        onPress={() => runUnlessRepeat(() => onDecide(false))}
      />
      <Button
        label={t('quickSort.know')}
        style={style}
        onPress={() => runUnlessRepeat(() => onDecide(true))}
      />
    </Container>
  );
}

function QuickSort({ wordbook }: { wordbook: ListedWordbook }) {
  const { t } = useTranslation();
  const { query, decisions, decideCard, undoLastDecision, restartSort } = useQuickSort(wordbook.id);
  useShortcuts({ u: undoLastDecision });
  const header = {
    title: t('wordbook.quickSort'),
    actions: (
      <IconButton
        icon={Undo}
        isDirectional
        label={t('common.undo')}
        isDisabled={decisions.length === 0}
        onPress={undoLastDecision}
      />
    ),
  };
  if (!query.data) {
    return (
      <Screen {...header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { card, remainingCount, hasNewCards } = query.data;
  if (card) {
    const remainingLabel = t('quickSort.remaining', { count: remainingCount });
    return (
      <Screen {...header} footer={<DecisionButtons onDecide={(isKnown) => decideCard(card, isKnown)} />}>
        <Column gap="xs">
          <ProgressBar
            label={remainingLabel}
            fraction={decisions.length / (decisions.length + remainingCount)}
          />
          <Text variant="caption" color="muted">
            {remainingLabel}
          </Text>
        </Column>
        <SortCard card={card} wordbook={wordbook} />
        <Text variant="caption" color="muted" align="center">
          {t('quickSort.hint')}
        </Text>
      </Screen>
    );
  }

  const knownCount = decisions.filter((decision) => decision.isKnown).length;
  const learnCount = decisions.length - knownCount;
  const openStudy = () => router.replace(`/study?wordbookId=${wordbook.id}`);
  return (
    <Screen {...header} footer={<Button label={t('plan.startStudying')} onPress={openStudy} />}>
      <EmptyState
        icon={ListChecks}
        tone="success"
        title={t('quickSort.doneTitle')}
        message={
          decisions.length > 0
            ? t('quickSort.result', { knownCount, learnCount })
            : t('quickSort.nothingToSort')
        }
      >
        {hasNewCards && <Button variant="plain" label={t('quickSort.restart')} onPress={restartSort} />}
      </EmptyState>
    </Screen>
  );
}

export function QuickSortScreen() {
  return <WordbookGate content={QuickSort} />;
}
