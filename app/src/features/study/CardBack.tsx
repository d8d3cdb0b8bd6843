import { HARD_CARD_LAPSES } from '@flashcard/core/model/schedule';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Layout';
import { Divider } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { AiBadge, EntrySection } from '../entry/EntrySection';
import { ExampleList } from '../entry/ExampleList';
import { PartsOfSpeech } from '../entry/PartsOfSpeech';
import { MarkView } from './MarkView';
import type { Prompt } from './readStudyStep';
import { Term } from './Term';
import type { Answer } from './useAnswer';

export function CardBack({ prompt, answer: { mark, text } }: { prompt: Prompt; answer: Answer }) {
  const { t } = useTranslation();
  const { card, question, sourceLang, targetLang } = prompt;
  const [firstMeaning, ...otherMeanings] = card.meaning.split('\n');
  const isMeaningShown =
    (question.mode === 'reversed' || question.mode === 'typing') && question.meaning === card.meaning;
  useAnnouncement([mark && t(`study.${mark.verdict}`), card.term, firstMeaning].filter(Boolean).join('. '));
  return (
    <>
      {mark ? <MarkView mark={mark} answerText={text} lang={sourceLang} /> : <Divider />}
      {question.mode !== 'flashcard' && question.mode !== 'choice' && <Term prompt={prompt} />}
      <Row gap="sm" wraps style={{ justifyContent: 'center' }}>
        {card.phonetic !== '' && (
          <Text color="muted" lang={sourceLang}>
            {card.phonetic}
          </Text>
        )}
        <AiBadge entry={card} field="phonetic" />
        <PartsOfSpeech parts={card.pos} />
        {card.schedule.lapses >= HARD_CARD_LAPSES && <Badge tone="danger" label={t('cardStatus.hard')} />}
      </Row>
      {!isMeaningShown && (
        <Column gap="sm">
          {card.meaning === '' ? (
            <Text color="muted" align="center">
              {t('study.noMeaning')}
            </Text>
          ) : (
            <Text variant="large" align="center" lang={targetLang}>
              {firstMeaning}
            </Text>
          )}
          {otherMeanings.map((meaning, index) => (
            <Text key={index} color="muted" align="center" lang={targetLang}>
              {meaning}
            </Text>
          ))}
        </Column>
      )}
      <EntrySection entry={card} field="examples">
        <ExampleList examples={card.examples} sourceLang={sourceLang} targetLang={targetLang} />
      </EntrySection>
      {(['grammar', 'nuance', 'notes'] as const).map((field) => (
        <EntrySection key={field} entry={card} field={field}>
          <Text lang={targetLang}>{card[field]}</Text>
        </EntrySection>
      ))}
      {(['synonyms', 'antonyms'] as const).map((field) => (
        <EntrySection key={field} entry={card} field={field}>
          <Text lang={sourceLang}>{card[field].join(', ')}</Text>
        </EntrySection>
      ))}
    </>
  );
}
