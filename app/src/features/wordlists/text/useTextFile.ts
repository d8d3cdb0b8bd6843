import { FormatError } from '@flashcard/core/formats/formatError';
import type { SourceFile } from '@flashcard/core/formats/sourceFile';
import { extractSubtitleText } from '@flashcard/core/formats/subtitles';
import { limits } from '@flashcard/core/model/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/appServices';
import { loadFileTools } from '../../import/loadFileTools';

/** Allows for multi-byte characters and for the timings and styles of subtitles. */
const MAX_FILE_BYTES = limits.analyzedTextLength * 10;
const DOCUMENT_FILE_NAME = /\.(pdf|docx?|rtf|odt|pages|epub|xlsx?|pptx?)$/i;

/** Picks a text or subtitle file. One that is not UTF-8 is read again once the learner names its encoding. */
export function useTextFile(onRead: (text: string, fileName: string) => void) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [undecodedFile, setUndecodedFile] = useState<SourceFile | null>(null);
  const [encoding, setEncoding] = useState<string>();

  /** Resolves with the reason for a refusal, or with null. */
  async function readFile(file: SourceFile, fileEncoding?: string): Promise<string | null> {
    const tooLongMessage = t('form.tooLong', { limit: limits.analyzedTextLength });
    if (DOCUMENT_FILE_NAME.test(file.name)) return t('wordlists.notTextFile');
    if (file.size > MAX_FILE_BYTES) return tooLongMessage;
    try {
      const { decodeText } = await loadFileTools();
      const text = extractSubtitleText(decodeText(await file.readRange(0, file.size), fileEncoding));
      if (text.length > limits.analyzedTextLength) return tooLongMessage;
      onRead(text, file.name);
      return null;
    } catch (error) {
      if (!(error instanceof FormatError)) return t('import.errors.unreadable');
      setUndecodedFile(file);
      return t('import.errors.wrongEncoding');
    }
  }

  async function pickFile() {
    const file = await files.pickFile().catch(() => setErrorMessage(t('import.errors.unreadable')));
    if (!file) return;
    setUndecodedFile(null);
    setEncoding(undefined);
    setErrorMessage(await readFile(file));
  }

  async function changeEncoding(nextEncoding: string) {
    setEncoding(nextEncoding);
    if (undecodedFile) setErrorMessage(await readFile(undecodedFile, nextEncoding));
  }

  return { pickFile, errorMessage, needsEncoding: undecodedFile !== null, encoding, changeEncoding };
}
