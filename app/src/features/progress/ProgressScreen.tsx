import type { Progress } from '@flashcard/core/collection/progress/getProgress';
import { router } from 'expo-router';
import Book from 'lucide-react-native/icons/book';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { SelectRow } from '../../ui/SelectRow';
import { QueryFallback } from '../../ui/States';
import { useWordbooks } from '../wordbook/useWordbooks';
import { AccuracyPanel } from './AccuracyPanel';
import { EmptyProgress } from './EmptyProgress';
import { ForecastPanel } from './ForecastPanel';
import { HardestWords } from './HardestWords';
import { RememberedPanel } from './RememberedPanel';
import { StudyDaysPanel } from './StudyDaysPanel';
import { useProgress } from './useProgress';

function ProgressPanels({ progress, wordbookId }: { progress: Progress; wordbookId: string | null }) {
  const hasStudied = progress.activity.size > 0 || progress.remembered.some(({ wordCount }) => wordCount > 0);
  if (!hasStudied) return <EmptyProgress wordbookId={wordbookId} />;
  return (
    <>
      <RememberedPanel progress={progress} />
      <StudyDaysPanel progress={progress} />
      <ForecastPanel progress={progress} />
      <AccuracyPanel progress={progress} />
      <HardestWords words={progress.hardestWords} />
    </>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const wordbooks = useWordbooks().data ?? [];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The selected wordbook may since have been deleted.
  const wordbookId = wordbooks.find(({ id }) => id === selectedId)?.id ?? null;
  const progress = useProgress(wordbookId);
  const hardCardIds = progress.data?.hardestWords.map(({ id }) => id) ?? [];
  return (
    <Screen
      isTab
      title={t('tabs.progress')}
      footer={
        hardCardIds.length > 0 && (
          <Button
            label={t('progress.practiseHardest')}
            onPress={() => router.push(`/study?cardIds=${hardCardIds.join(',')}`)}
          />
        )
      }
    >
      {(wordbooks.length > 1 || wordbookId !== null) && (
        <RowGroup>
          <SelectRow
            icon={Book}
            title={t('progress.wordbook')}
            options={[
              { value: null, label: t('progress.allWordbooks') },
              ...wordbooks.map(({ id, displayName }) => ({ value: id, label: displayName })),
            ]}
            value={wordbookId}
            onChange={setSelectedId}
          />
        </RowGroup>
      )}
      {progress.data ? (
        <ProgressPanels progress={progress.data} wordbookId={wordbookId} />
      ) : (
        <QueryFallback query={progress} />
      )}
    </Screen>
  );
}
