/** Fixed-width base-36 milliseconds followed by a random suffix. Stamps are compared as ASCII. */
export type Stamp = string;
export type Stamps = Record<string, Stamp>;

const TIME_WIDTH = 9;
const TIME_RADIX = 36;

export const STAMP_SUFFIX_LENGTH = 8;
const MAX_SUFFIX_COUNT = 8;
export const STAMP_PATTERN = /^[0-9a-y][0-9a-z]{8}([0-9a-f]{8}){0,8}$/;
export const LOWEST_STAMP: Stamp = '0'.repeat(TIME_WIDTH);

export function getStampTime(stamp: Stamp): number {
  return parseInt(stamp.slice(0, TIME_WIDTH), TIME_RADIX);
}

/** Ignores `deletedAt`, so that a deletion made with a fast clock does not skew the stamps of later edits. */
export function getHighestStamp(row: { stamps: Stamps; deletedStamps: Stamps | null }): Stamp {
  const stamps = Object.values(row.stamps);
  if (row.deletedStamps) stamps.push(...Object.values({ ...row.deletedStamps, deletedAt: LOWEST_STAMP }));
  return stamps.reduce((highest, stamp) => (stamp > highest ? stamp : highest), LOWEST_STAMP);
}

/** The result exceeds `previous` whatever `time` is, so an edit always beats the value it replaces. */
export function createStamp(time: number, suffix: string, previous: Stamp = LOWEST_STAMP): Stamp {
  const milliseconds = Math.max(Math.round(time), getStampTime(previous) + 1);
  return milliseconds.toString(TIME_RADIX).padStart(TIME_WIDTH, '0') + suffix;
}

/** Appends the suffixes of the latest writes that `stamp` replaces, for `isDescendantOf` to find. */
export function appendAncestors(stamp: Stamp, replaced: Stamp): Stamp {
  return (stamp + replaced.slice(TIME_WIDTH)).slice(0, TIME_WIDTH + MAX_SUFFIX_COUNT * STAMP_SUFFIX_LENGTH);
}

/** Whether the device that wrote `stamp` is known to have seen the write stamped `ancestor`. */
export function isDescendantOf(stamp: Stamp, ancestor: Stamp): boolean {
  return stamp.includes(ancestor.slice(TIME_WIDTH, TIME_WIDTH + STAMP_SUFFIX_LENGTH), TIME_WIDTH);
}
