import { CollectionError } from '@flashcard/core/collection/errors';
import { FormatError } from '@flashcard/core/formats/formatError';
import type { TFunction } from 'i18next';

/** The learner's message for a refusal; undefined for an unexpected failure. */
export function describeFileError(error: unknown, t: TFunction): string | undefined {
  if (error instanceof FormatError) return t(`import.errors.${error.code}`);
  return error instanceof CollectionError ? t(`errors.${error.code}`) : undefined;
}
