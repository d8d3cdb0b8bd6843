import { getAddressKey } from './addressKey';
import type { QuotaCounter } from './quotaStore';

const DAILY_LIMIT_PER_LEARNER = 200;
/** Shared by the guests of one address, and sized for a classroom. */
const DAILY_LIMIT_PER_ADDRESS = 2000;
/** Background calls stop at this share of a limit; the rest is reserved for foreground lookups. */
const BACKGROUND_SHARE = 0.75;

export interface QuotaOwner {
  kind: 'user' | 'guest';
  id: string;
  address: string;
}

export function getQuotaCounters(owner: QuotaOwner, isBackground: boolean): QuotaCounter[] {
  const share = isBackground ? BACKGROUND_SHARE : 1;
  const counters = [{ key: `${owner.kind}:${owner.id}`, limit: DAILY_LIMIT_PER_LEARNER * share }];
  if (owner.kind === 'guest') {
    counters.push({ key: `address:${getAddressKey(owner.address)}`, limit: DAILY_LIMIT_PER_ADDRESS * share });
  }
  return counters;
}
