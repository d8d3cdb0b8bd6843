import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const MONTH_MS = 30 * DAY_MS;
const YEAR_MS = 365 * DAY_MS;
const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function createFormatters(t: TFunction, language: string) {
  return {
    formatNumber: (value: number) => value.toLocaleString(language),
    formatPercent: (fraction: number) => fraction.toLocaleString(language, { style: 'percent' }),
    formatDate: (time: number) => new Date(time).toLocaleDateString(language, DATE_OPTIONS),
    formatDateTime: (time: number) =>
      new Date(time).toLocaleString(language, { ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' }),
    formatStudyDay: (day: number, options: Intl.DateTimeFormatOptions = DATE_OPTIONS) =>
      new Date(day * DAY_MS).toLocaleDateString(language, { ...options, timeZone: 'UTC' }),
    formatInterval(durationMs: number): string {
      if (durationMs < HOUR_MS) return t('interval.minutes', { count: Math.round(durationMs / MINUTE_MS) });
      if (durationMs < DAY_MS) return t('interval.hours', { count: Math.round(durationMs / HOUR_MS) });
      if (durationMs < 2 * MONTH_MS) return t('interval.days', { count: Math.round(durationMs / DAY_MS) });
      if (durationMs < YEAR_MS) return t('interval.months', { count: roundToTenth(durationMs / MONTH_MS) });
      return t('interval.years', { count: roundToTenth(durationMs / YEAR_MS) });
    },
  };
}

/** Formats numbers, dates and intervals in the interface language. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
