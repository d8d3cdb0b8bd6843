export type CollectionErrorCode = 'duplicateName' | 'duplicateTerm' | 'notFound' | 'newerDatabase';

/** A refusal that the interface explains to the learner by its `code`. */
export class CollectionError extends Error {
  override readonly name = 'CollectionError';

  constructor(
    readonly code: CollectionErrorCode,
    message: string,
  ) {
    super(message);
  }
}
