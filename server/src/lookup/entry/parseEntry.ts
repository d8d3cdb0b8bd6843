import { Allow, parse as parsePartialJson } from 'partial-json';
import { containsScriptOf, findLanguage } from '@flashcard/core/model/languages';
import type { Language } from '@flashcard/core/model/languageTable';
import type { LookupRequest } from '@flashcard/core/model/lookup';
import type { Example } from '@flashcard/core/model/primitives';
import { collapseWhitespace } from '@flashcard/core/model/text';
import { ModelError } from '../model/modelError';
import { parseReplyJson, validateReply } from '../model/replyValidation';
import { modelEntrySchema, type ModelEntry } from './modelEntry';
import { isPhoneticNotationOf, isWrittenIn } from './scriptCheck';

const REQUIRED_FIELDS = ['headword', 'meanings', 'nuance', 'examples'] as const;

type LanguagePair = Pick<LookupRequest, 'sourceLang' | 'targetLang'>;

/** Text without a letter or digit, such as the placeholder "...", counts as empty. */
function normalizeText(text: string): string {
  return /[\p{L}\p{N}]/u.test(text) ? collapseWhitespace(text) : '';
}

function normalizeList(items: string[]): string[] {
  return [...new Set(items.map(normalizeText))].filter(Boolean);
}

function assertScript(field: string, language: Language | undefined, text: string): void {
  if (!language || isWrittenIn(language, text)) return;
  throw new ModelError('invalid', `The reply's "${field}" is not in the script of ${language.tag}`);
}

function normalizeExamples(examples: Example[], isMonolingual: boolean): Example[] {
  return examples
    .map(({ src, tgt }) => ({
      src: normalizeText(src),
      tgt: isMonolingual ? '' : normalizeText(tgt),
    }))
    .filter(({ src, tgt }) => src && (tgt || isMonolingual));
}

/** A required field in the wrong script invalidates the reply; an optional one is dropped. */
function validateFields(value: unknown, pair: LanguagePair): ModelEntry {
  const entry = validateReply(modelEntrySchema, value);
  const source = findLanguage(pair.sourceLang) ?? findLanguage(entry.sourceLang ?? '');
  const target = findLanguage(pair.targetLang);

  if (entry.sourceLang) entry.sourceLang = source?.tag;
  for (const field of ['headword', 'phonetic', 'grammar', 'nuance'] as const) {
    entry[field] &&= normalizeText(entry[field]);
  }
  for (const field of ['pos', 'meanings'] as const) entry[field] &&= normalizeList(entry[field]);
  for (const field of ['synonyms', 'antonyms'] as const) {
    entry[field] &&= normalizeList(entry[field]).filter((word) => !source || isWrittenIn(source, word));
  }
  entry.examples &&= normalizeExamples(entry.examples, source === target);
  if (entry.phonetic && source && !isPhoneticNotationOf(source, entry.phonetic)) entry.phonetic = '';

  const { headword = '', meanings = [], nuance = '', examples = [] } = entry;
  // A learner of Simplified Chinese may look up a Traditional headword, and the reverse.
  if (source && !containsScriptOf(source, headword)) assertScript('headword', source, headword);
  assertScript('meanings', target, meanings.join('\n'));
  assertScript('nuance', target, nuance);
  for (const { src, tgt } of examples) {
    assertScript('examples.src', source, src.replaceAll(headword, ''));
    assertScript('examples.tgt', target, tgt);
  }
  return entry;
}

/** Returns an empty object for text that is not the start of a JSON object. */
export function parseJsonPrefix(text: string, allowedPartials: number): unknown {
  if (!text.trimStart().startsWith('{')) return {};
  // partial-json stops at an empty array that contains whitespace, which llama.cpp's grammar permits.
  return parsePartialJson(text.replace(/\[\s+\]/g, '[]'), allowedPartials);
}

/** The fields whose values are closed in the reply so far. Throws if one of them is invalid. */
export function parsePartialEntry(text: string, pair: LanguagePair): ModelEntry {
  return validateFields(parseJsonPrefix(text, Allow.OBJ), pair);
}

export function parseCompleteEntry(text: string, pair: LanguagePair): ModelEntry {
  const entry = validateFields(parseReplyJson(text), pair);
  const emptyField = REQUIRED_FIELDS.find((field) => !entry[field]?.length);
  if (emptyField) throw new ModelError('invalid', `The reply has no "${emptyField}"`);
  return entry;
}
