import type { LookupResult } from '@flashcard/core/model/lookup';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { WordLinks } from './WordLinks';

interface LookupMissProps {
  query: string;
  result: LookupResult;
  onLookUp: (word: string) => void;
}

export function LookupMiss({ query, result, onLookUp }: LookupMissProps) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Text role="status" isBold>
        {t(`translate.${result.missReason ?? 'unknownWord'}`, { query })}
      </Text>
      {result.suggestions.length > 0 && (
        <Section title={t('translate.didYouMean')}>
          <WordLinks words={result.suggestions} onLookUp={onLookUp} />
        </Section>
      )}
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('wordbook.addCardManually')}
        onPress={() =>
          router.push({ pathname: '/card/new', params: { term: query, sourceLang: result.sourceLang } })
        }
      />
    </Panel>
  );
}
