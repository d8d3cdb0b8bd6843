import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { localizeUsageNote } from '../../i18n/localizeUsageNote';
import { useServices } from '../../services/appServices';
import type { Translator } from '../../services/translator';

/** `Translator.translate`, with usage notes in the interface language. */
export function useTranslate(): Translator['translate'] {
  const { translator } = useServices();
  const { i18n } = useTranslation();
  return useCallback(
    async (request, { signal, onPartialResult } = {}) => {
      const result = await translator.translate(request, {
        signal,
        onPartialResult: (partial) => onPartialResult?.(localizeUsageNote(partial, i18n)),
      });
      return localizeUsageNote(result, i18n);
    },
    [translator, i18n],
  );
}
