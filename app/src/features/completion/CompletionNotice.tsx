import { cancelCompletions, countQueuedCards } from '@flashcard/core/collection/lookup/completionQueue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';
import { useCompletionFailure } from './CompletionProvider';
import { useCapabilities } from './useCapabilities';

function QueueProgress({ wordbookId, queuedCount }: { wordbookId: string; queuedCount: number }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const failure = useCompletionFailure();
  const [initialCount] = useState(queuedCount);
  const label = t('completion.progress', { count: queuedCount });
  return (
    <Panel>
      <Text isBold>{label}</Text>
      <ProgressBar label={label} fraction={1 - queuedCount / initialCount} />
      {failure && (
        <Text variant="caption" color="muted">
          {t(failure === 'quotaExceeded' ? 'completion.waitingForQuota' : 'completion.waitingForServer')}
        </Text>
      )}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => runWrite((transaction) => cancelCompletions(transaction, wordbookId))}
      />
    </Panel>
  );
}

/** The progress of a wordbook's queued cards, with Cancel. */
export function CompletionNotice({ wordbookId }: { wordbookId: string }) {
  const hasModel = useCapabilities().data?.hasModel ?? false;
  const { data: queuedCount = 0 } = useCollectionQuery(
    ['queuedCards', wordbookId, hasModel],
    ['completion', 'card'],
    (reader) => countQueuedCards(reader, wordbookId, hasModel),
  );
  return queuedCount > 0 && <QueueProgress wordbookId={wordbookId} queuedCount={queuedCount} />;
}
