import type { HomeCounts } from '@flashcard/core/collection/study/dueCounts';
import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { router } from 'expo-router';
import Book from 'lucide-react-native/icons/book';
import Languages from 'lucide-react-native/icons/languages';
import Plus from 'lucide-react-native/icons/plus';
import FileInput from 'lucide-react-native/icons/file-input';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { QueryFallback } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/useIsCompact';
import { SyncBadge } from '../account/SyncBadge';
import { SyncProgress } from '../account/SyncProgress';
import { PlanSummary } from '../plan/PlanSummary';
import { formatLanguagePair } from '../wordbook/formatLanguagePair';
import { StartOptions } from '../wordbook/StartOptions';
import { useWordbooks } from '../wordbook/useWordbooks';
import { DuePanel } from './DuePanel';
import { useHomeCounts } from './useHomeCounts';

function FirstWordbookPrompt() {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="large" isBold>
          {t('home.emptyTitle')}
        </Text>
        <Text color="muted">{t('home.emptyMessage')}</Text>
      </Column>
      <Button icon={Languages} label={t('home.lookUp')} onPress={() => router.navigate('/translate')} />
      <StartOptions />
    </>
  );
}

function WordbookRow({ wordbook, counts }: { wordbook: ListedWordbook; counts: HomeCounts }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { cardCount = 0, due } = counts.byWordbookId[wordbook.id] ?? {};
  const dueLabel = due?.totalCount ? t('home.dueCount', { count: due.totalCount }) : undefined;
  return (
    <ListRow
      icon={Book}
      title={wordbook.displayName}
      subtitle={`${t('common.cardCount', { count: cardCount })} · ${formatLanguagePair(wordbook, t)}`}
      value={isCompact ? dueLabel : undefined}
      trailing={dueLabel && !isCompact ? <Badge tone="accent" label={dueLabel} /> : undefined}
      onPress={() => router.push(`/wordbook/${wordbook.id}`)}
    />
  );
}

function Overview({ wordbooks, counts }: { wordbooks: ListedWordbook[]; counts: HomeCounts }) {
  const { t } = useTranslation();
  if (wordbooks.length === 0) return <FirstWordbookPrompt />;
  return (
    <>
      <DuePanel due={counts.due} />
      {wordbooks.map(
        (wordbook) => wordbook.examPlan && <PlanSummary key={wordbook.id} wordbook={wordbook} />,
      )}
      <Section title={t('home.wordbooks')}>
        <RowGroup>
          {wordbooks.map((wordbook) => (
            <WordbookRow key={wordbook.id} wordbook={wordbook} counts={counts} />
          ))}
        </RowGroup>
        <Row gap="sm" wraps>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('wordbook.new')}
            style={{ flexGrow: 1 }}
            onPress={() => router.push('/new')}
          />
          <Button
            variant="secondary"
            icon={FileInput}
            label={t('start.import')}
            style={{ flexGrow: 1 }}
            onPress={() => router.push('/import')}
          />
        </Row>
      </Section>
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const wordbooks = useWordbooks();
  const counts = useHomeCounts();
  return (
    <Screen
      isTab
      title={t('home.title')}
      actions={
        <>
          <SyncBadge />
          {!!wordbooks.data?.length && (
            <IconButton icon={Search} label={t('search.open')} onPress={() => router.push('/search')} />
          )}
        </>
      }
    >
      <SyncProgress />
      {wordbooks.data && counts.data ? (
        <Overview wordbooks={wordbooks.data} counts={counts.data} />
      ) : (
        <QueryFallback query={wordbooks.isError ? wordbooks : counts} />
      )}
    </Screen>
  );
}
