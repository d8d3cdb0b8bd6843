import type { HardWord } from '@flashcard/core/collection/progress/hardestWords';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { Panel, RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** Shows no meanings, because the learner is about to be asked for them. */
export function HardestWords({ words }: { words: HardWord[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('progress.hardest')}>
      {words.length === 0 ? (
        <Panel>
          <Text color="muted">{t('progress.noHardWords')}</Text>
        </Panel>
      ) : (
        <RowGroup>
          {words.map(({ id, term, sourceLang, missCount }) => (
            <ListRow
              key={id}
              title={term}
              titleLang={sourceLang}
              value={t('progress.missCount', { count: missCount })}
              onPress={() => router.push(`/card/${id}`)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
