import { lookupResultSchema } from '@flashcard/core/model/lookup';
import type { Translator } from '../../../app/src/services/translator';

const fixedEntry = {
  headword: 'ephemeral',
  phonetic: '/ɪˈfɛmərəl/',
  pos: ['adjective'],
  meanings: ['lasting only a short time'],
  nuance: 'Formal, and often wistful.',
  synonyms: ['fleeting'],
  antonyms: ['permanent'],
  examples: [{ src: 'Fame is ephemeral.', tgt: 'Fame does not last.' }],
};

/** Answers every lookup with the same entry. */
export const fixedTranslator: Translator = {
  translate: async () => lookupResultSchema.parse({ ...fixedEntry, sourceLang: 'en' }),
  getCapabilities: async () => ({ hasModel: true, dictionaries: [] }),
};
