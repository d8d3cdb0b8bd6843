import { toHiragana, toTermKey } from '@flashcard/core/model/text';
import { listDistinct, type SenseLabels } from '../dictionary';
import type { RankedSense } from '../types';
import { isEdictTag, translateLabelTags, translatePosTags } from './edictTags';

const MAX_EQUIVALENT_COUNT = 3;

interface EdictSense extends RankedSense, SenseLabels {
  tags: string[];
}

/** "食べる [たべる] /(v1,vt) (1) to eat/…/(P)/". EDICT2 separates further spellings and readings with semicolons. */
export interface EdictLine {
  spellings: string[];
  /** Empty for a word written in kana. */
  readings: string[];
  body: string;
}

export function toJapaneseKey(text: string): string {
  return toHiragana(toTermKey(text));
}

export function parseEdictLine(line: string): EdictLine {
  const [, spellings = '', readings = '', body = ''] = /^(\S+) (?:\[(\S+)\] )?\/(.*)/.exec(line) ?? [];
  const splitForms = (forms: string) =>
    forms
      .replace(/\([^)]*\)/g, '')
      .split(';')
      .filter(Boolean);
  return { spellings: splitForms(spellings), readings: splitForms(readings), body };
}

export function isCommonWord({ body }: EdictLine): boolean {
  return body.includes('/(P)/');
}

/** Splits "(v1,vt) (1) (uk) to eat" into its leading tags and its text. */
function splitTags(field: string): { tags: string[]; text: string } {
  const [, group = '', rest = ''] = /^[({]([^\s)}]+)[)}] ?(.*)/.exec(field) ?? [];
  const groupTags = group.split(',');
  if (!field.startsWith('{') && !groupTags.some(isEdictTag)) return { tags: [], text: field };
  const { tags, text } = splitTags(rest);
  return { tags: [...groupTags, ...tags], text };
}

export function parseEdictSenses({ body }: EdictLine): EdictSense[] {
  const groups: { tags: string[]; equivalents: string[] }[] = [];
  for (const field of body.split('/')) {
    const { tags, text } = splitTags(field);
    if (!text.trim() || text.startsWith('EntL')) continue;
    const startsSense = groups.length === 0 || tags.some((tag) => /^\d+$/.test(tag));
    if (startsSense) groups.push({ tags, equivalents: [] });
    groups.at(-1)?.equivalents.push(text.replace(/ \((?:[a-z]{3}|wasei):[^)]*\)/g, ''));
  }
  let pos = '';
  return groups.map(({ tags, equivalents }) => {
    // A sense without a part of speech has that of the sense before it.
    pos = translatePosTags(tags) ?? pos;
    return {
      pos,
      tags,
      gloss: listDistinct(equivalents).slice(0, MAX_EQUIVALENT_COUNT).join('; '),
      ...translateLabelTags(tags),
    };
  });
}
