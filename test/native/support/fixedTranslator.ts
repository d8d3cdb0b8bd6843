import type { Translator } from '../../../app/src/services/translator';
import { createLookupResult } from '../../support/lookupResult';

/** Answers every lookup with the same entry. */
export const fixedTranslator: Translator = {
  translate: async () => createLookupResult(),
  getCapabilities: async () => ({ hasModel: true, dictionaries: [] }),
};
