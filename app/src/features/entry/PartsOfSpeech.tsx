import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';

const knownParts = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'interjection',
  'numeral',
  'particle',
  'expression',
] as const;

/** Badges, to be placed in a wrapping row. */
export function PartsOfSpeech({ parts }: { parts: string[] }) {
  const { t } = useTranslation();
  return parts.map((part, index) => {
    const knownPart = knownParts.find((candidate) => candidate === part);
    return <Badge key={index} label={knownPart ? t(`partOfSpeech.${knownPart}`) : part} />;
  });
}
