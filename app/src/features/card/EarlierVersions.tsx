import {
  dismissEarlierVersion,
  listEarlierVersions,
  restoreEarlierVersion,
  type EarlierVersion,
} from '@flashcard/core/collection/sync/earlierVersions';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';

function formatValue(value: EarlierVersion['value']): string {
  if (typeof value === 'string') return value;
  return value.map((item) => (typeof item === 'string' ? item : `${item.src} ${item.tgt}`)).join('\n');
}

/** Text of this card that lost a sync conflict. */
export function EarlierVersions({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const runWrite = useWrite();
  const { data: versions = [] } = useCollectionQuery(
    ['earlierVersions', cardId],
    ['earlierVersion', 'card'],
    (reader) => listEarlierVersions(reader, cardId),
  );
  if (versions.length === 0) return null;
  return (
    <Section title={t('card.earlierVersions')}>
      {versions.map((version) => (
        <Panel key={version.id}>
          <Text variant="caption" color="muted">
            {t('card.replaced', { field: t(`field.${version.field}`), date: formatDate(version.replacedAt) })}
          </Text>
          <Text selectable lang="auto">
            {formatValue(version.value)}
          </Text>
          <Row gap="sm" wraps>
            <Button
              variant="secondary"
              label={t('common.restore')}
              onPress={() =>
                runWrite((transaction) => restoreEarlierVersion(transaction, version), {
                  undoMessage: t('card.saved'),
                })
              }
            />
            <Button
              variant="plain"
              label={t('common.dismiss')}
              onPress={() => runWrite((transaction) => dismissEarlierVersion(transaction, version.id))}
            />
          </Row>
        </Panel>
      ))}
    </Section>
  );
}
