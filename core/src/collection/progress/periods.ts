export const DAYS_PER_WEEK = 7;

/** The spans that the charts offer. The last bucket of each ends today. */
export const periods = {
  month: { bucketCount: 30, daysPerBucket: 1 },
  quarter: { bucketCount: 13, daysPerBucket: DAYS_PER_WEEK },
  year: { bucketCount: 52, daysPerBucket: DAYS_PER_WEEK },
} as const;
export type Period = keyof typeof periods;
export const periodNames = Object.keys(periods) as Period[];

/** The study day on which each bucket ends, oldest first. */
export function getBucketEndDays(period: Period, today: number): number[] {
  const { bucketCount, daysPerBucket } = periods[period];
  return Array.from({ length: bucketCount }, (_, index) => today - (bucketCount - 1 - index) * daysPerBucket);
}
