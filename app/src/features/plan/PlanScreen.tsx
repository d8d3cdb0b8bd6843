import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { SelectRow } from '../../ui/SelectRow';
import { Text } from '../../ui/Text';
import { useHomeCounts } from '../home/useHomeCounts';
import { DateRow } from './DateRow';
import { PlanForecast } from './PlanForecast';
import { usePlanDraft } from './usePlanDraft';
import { useToday } from './useToday';
import { WordbookGate } from '../wordbook/WordbookGate';

const MINUTE_OPTIONS = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240];

function MinutesRow({ value, onChange }: { value: number; onChange: (minutes: number) => void }) {
  const { t } = useTranslation();
  const options = [...new Set([...MINUTE_OPTIONS, value])]
    .sort((a, b) => a - b)
    .map((count) => ({ value: count, label: t('interval.minutes', { count }) }));
  return (
    <SelectRow
      icon={Clock}
      title={t('plan.timePerDay')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function PlanEditor({ wordbook }: { wordbook: ListedWordbook }) {
  const { t } = useTranslation();
  const { formatStudyDay } = useFormatters();
  const cardCount = useHomeCounts().data?.byWordbookId[wordbook.id]?.cardCount;
  const { draft, plan, minDay, maxDay, hasSavedPlan, hasUnsavedPlan, editDraft, savePlan, removePlan } =
    usePlanDraft(wordbook, useToday());

  const footer = hasUnsavedPlan ? (
    <Button label={t(hasSavedPlan ? 'common.save' : 'plan.start')} isDisabled={!plan} onPress={savePlan} />
  ) : (
    <Button
      label={t('plan.startStudying')}
      onPress={() => router.replace(`/study?wordbookId=${wordbook.id}`)}
    />
  );

  return (
    <Screen title={t('wordbook.examPlan')} footer={footer}>
      <Column>
        <Text role="heading" aria-level={2} variant="large" isBold>
          {wordbook.displayName}
        </Text>
        {cardCount !== undefined && <Text color="muted">{t('common.cardCount', { count: cardCount })}</Text>}
      </Column>
      {!hasSavedPlan && <Text>{t('plan.intro')}</Text>}
      <RowGroup>
        <DateRow
          title={t('plan.examDate')}
          day={draft.examDay}
          minDay={minDay}
          maxDay={maxDay}
          onChange={(examDay) => editDraft({ examDay })}
        />
        {plan && (
          <MinutesRow value={plan.minutesPerDay} onChange={(minutesPerDay) => editDraft({ minutesPerDay })} />
        )}
      </RowGroup>
      {draft.examDay !== null && !plan && (
        <Notice
          tone="danger"
          message={t('plan.dateRange', { first: formatStudyDay(minDay), last: formatStudyDay(maxDay) })}
        />
      )}
      {plan && cardCount === 0 && <Notice message={t('plan.noCards')} />}
      {plan && !!cardCount && <PlanForecast wordbookId={wordbook.id} plan={plan} onChange={editDraft} />}
      <RowGroup>
        <ListRow
          icon={ListChecks}
          title={t('wordbook.quickSort')}
          subtitle={t('quickSort.description')}
          onPress={() => router.push(`/wordbook/${wordbook.id}/sort`)}
        />
        {hasSavedPlan && (
          <ListRow icon={Trash} title={t('plan.remove')} isDestructive trailing={null} onPress={removePlan} />
        )}
      </RowGroup>
    </Screen>
  );
}

export function PlanScreen() {
  return <WordbookGate content={PlanEditor} />;
}
