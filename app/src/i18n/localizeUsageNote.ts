import type { LookupResult } from '@flashcard/core/model/lookup';
import type { i18n as I18n } from 'i18next';

const listedFacts = [
  'registers',
  'subjects',
  'regions',
  'patterns',
  'commonerWords',
  'wordFamily',
  'variants',
] as const;

/** The server words a dictionary's usage note in English. This rewords it in the interface language. */
export function localizeUsageNote<Result extends Pick<LookupResult, 'nuance' | 'usageFacts' | 'origins'>>(
  result: Result,
  { t, language }: I18n,
): Result {
  const facts = result.usageFacts;
  if (!facts || language === 'en' || result.origins.nuance === 'model') return result;
  const translateLabel = (label: string) => t(`usage.labels.${label}`, { defaultValue: label });
  const lines = listedFacts
    .filter((name) => facts[name].length > 0)
    .map((name): string => t(`usage.${name}`, { values: facts[name].map(translateLabel).join(', ') }));
  if (facts.frequency) lines.unshift(t(`usage.${facts.frequency}`));
  return lines.length > 0 ? { ...result, nuance: lines.join('\n') } : result;
}
