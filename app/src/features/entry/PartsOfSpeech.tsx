import { partsOfSpeech } from '@flashcard/core/model/lookup';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';

/** Badges, to be placed in a wrapping row. */
export function PartsOfSpeech({ parts }: { parts: string[] }) {
  const { t } = useTranslation();
  return parts.map((part, index) => {
    const knownPart = partsOfSpeech.find((candidate) => candidate === part);
    return <Badge key={index} label={knownPart ? t(`partOfSpeech.${knownPart}`) : part} />;
  });
}
