import type { LookupResult } from '@flashcard/core/model/lookup';
import { hasHttpStatus } from '../../services/apiError';

export type LookupFailure = 'offline' | 'quotaExceeded' | 'requestFailed' | 'modelFailed';

export function classifyError(error: unknown, isOnline: boolean): LookupFailure {
  if (!isOnline) return 'offline';
  return hasHttpStatus(error, 429) && error.body.code !== 'rateLimited' ? 'quotaExceeded' : 'requestFailed';
}

/** A result can carry the dictionary's part together with a failure of the model. */
export function classifyResult({ modelStatus }: LookupResult): LookupFailure | null {
  if (modelStatus === 'quotaExceeded') return 'quotaExceeded';
  return modelStatus === 'unavailable' || modelStatus === 'invalid' ? 'modelFailed' : null;
}

/** Whether asking the server again could give nothing better. */
export function isFinalResult(result: LookupResult, hasModel: boolean): boolean {
  if (result.modelStatus === 'disabled') return !hasModel && result.meanings.length > 0;
  return result.modelStatus === 'complete';
}
