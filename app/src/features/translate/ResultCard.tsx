import { toLookedUpCard } from '@flashcard/core/model/cardFromLookup';
import type { LookupResult } from '@flashcard/core/model/lookup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { getLanguageName } from '../../ui/LanguagePicker';
import { Column, Row } from '../../ui/Layout';
import { Divider, Panel } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { AiBadge, EntrySection } from '../entry/EntrySection';
import { ExampleList } from '../entry/ExampleList';
import { PartsOfSpeech } from '../entry/PartsOfSpeech';
import { SpeakButton } from '../speech/SpeakButton';
import { WordLinks } from './WordLinks';

interface ResultCardProps {
  result: LookupResult;
  targetLang: string;
  senseList: ReactNode;
  onLookUp: (word: string) => void;
}

export function ResultCard({ result, targetLang, senseList, onLookUp }: ResultCardProps) {
  const { t } = useTranslation();
  const { sourceLang, meaningLang } = result;
  const entry = toLookedUpCard(result, { targetLang });
  const hasModelText = Object.values(result.origins).includes('model');
  return (
    <Panel style={{ gap: spacing.lg }}>
      <Row gap="sm">
        <Column isFlexible gap="xs">
          <Text
            selectable
            role="heading"
            aria-level={2}
            variant="title"
            isBold
            lang={sourceLang}
            align="start"
          >
            {entry.term}
          </Text>
          <Row gap="sm" wraps>
            {entry.phonetic !== '' && (
              <Text selectable color="muted" lang={sourceLang}>
                {entry.phonetic}
              </Text>
            )}
            <AiBadge entry={entry} field="phonetic" />
            <PartsOfSpeech parts={entry.pos} />
            {entry.sourceLang !== null && (
              <Badge tone="accent" label={getLanguageName(entry.sourceLang, t)} />
            )}
          </Row>
        </Column>
        <SpeakButton text={entry.term} phonetic={entry.phonetic} lang={sourceLang} />
      </Row>
      <Divider />
      <EntrySection entry={entry} field="meaning">
        {senseList}
        {meaningLang !== null && meaningLang !== targetLang && (
          <Text variant="caption" color="warning">
            {t('translate.otherLanguage', {
              shown: getLanguageName(meaningLang, t),
              requested: getLanguageName(targetLang, t),
            })}
          </Text>
        )}
      </EntrySection>
      {result.otherLemmas.length > 0 && (
        <Section title={t('translate.alsoFormOf')}>
          <WordLinks words={result.otherLemmas} onLookUp={onLookUp} />
        </Section>
      )}
      {(['grammar', 'nuance'] as const).map((field) => (
        <EntrySection key={field} entry={entry} field={field}>
          <Text selectable lang={targetLang}>
            {entry[field]}
          </Text>
        </EntrySection>
      ))}
      <EntrySection entry={entry} field="examples">
        <ExampleList examples={entry.examples} sourceLang={sourceLang} targetLang={targetLang} />
      </EntrySection>
      {(['synonyms', 'antonyms'] as const).map((field) => (
        <EntrySection key={field} entry={entry} field={field}>
          <WordLinks words={entry[field]} onLookUp={onLookUp} />
        </EntrySection>
      ))}
      <Divider />
      <Column>
        <Text variant="caption" color="muted">
          {t(hasModelText ? 'translate.aiCaution' : 'translate.dictionaryOnly')}
        </Text>
        {entry.sources.credits.length > 0 && (
          <Text variant="caption" color="muted">
            {t('entry.sources', { names: entry.sources.credits.join(', ') })}
          </Text>
        )}
      </Column>
    </Panel>
  );
}
