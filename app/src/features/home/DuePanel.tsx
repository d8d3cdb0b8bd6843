import type { DueCounts } from '@flashcard/core/collection/study/dueCounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';

export function DuePanel({ due }: { due: DueCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Panel>
      <Row accessible gap="sm" wraps style={{ alignItems: 'baseline' }}>
        <Text variant="display" isBold>
          {formatNumber(due.totalCount)}
        </Text>
        <Text color="muted">{t('home.dueToday', { count: due.totalCount })}</Text>
      </Row>
      <Row gap="sm" wraps>
        {due.totalCount === 0 && <Badge tone="success" label={t('home.doneForToday')} />}
        {due.newCount > 0 && <Badge tone="accent" label={t('home.newCount', { count: due.newCount })} />}
        {due.learningCount > 0 && (
          <Badge tone="warning" label={t('home.learningCount', { count: due.learningCount })} />
        )}
        {due.reviewCount > 0 && (
          <Badge tone="success" label={t('home.reviewCount', { count: due.reviewCount })} />
        )}
      </Row>
      <Button
        variant={due.totalCount > 0 ? 'primary' : 'secondary'}
        label={t('home.studyAll')}
        onPress={() => router.push('/study')}
      />
    </Panel>
  );
}
