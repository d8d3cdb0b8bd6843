import { CollectionError } from '@flashcard/core/collection/errors';
import type { Operation, Transaction } from '@flashcard/core/collection/storage/transaction';
import { undoOperations } from '@flashcard/core/collection/undo';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { showSnackbar } from '../../ui/Snackbar';
import { showToast } from '../../ui/toast';
import { useCollection } from './profileContext';

interface WriteOptions<Result> {
  /** Shows this message with Undo. A function may return null to show nothing. */
  undoMessage?: string | ((result: Result) => string | null);
  /** Receives the message of a failure instead of the toast, to show it beside a form field. */
  onError?: (message: string) => void;
}

export type WriteOutcome<Result> =
  { isSaved: true; result: Result; operations: Operation[] } | { isSaved: false };

/** Returns a function that runs one transaction and tells the learner if it failed. It never rejects. */
export function useWrite() {
  const { t } = useTranslation();
  const collection = useCollection();
  const { reportError } = useServices();

  return async function runWrite<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    { undoMessage, onError }: WriteOptions<Result> = {},
  ): Promise<WriteOutcome<Result>> {
    try {
      const { result, operations } = await collection.write(async (transaction) => ({
        result: await work(transaction),
        operations: transaction.operations,
      }));
      const message = typeof undoMessage === 'function' ? undoMessage(result) : undoMessage;
      if (message) {
        showSnackbar({
          message,
          actionLabel: t('common.undo'),
          onAction: () => void runWrite((transaction) => undoOperations(transaction, operations)),
        });
      }
      return { isSaved: true, result, operations };
    } catch (error) {
      const isRefusal = error instanceof CollectionError;
      if (!isRefusal) reportError(error);
      const message = t(isRefusal ? `errors.${error.code}` : 'errors.saveFailed');
      if (onError) onError(message);
      else showToast(message, 'error');
      return { isSaved: false };
    }
  };
}
