import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/States';
import { useHomeCounts } from '../home/useHomeCounts';

function NextStepButton({ wordbookId }: { wordbookId: string | null }) {
  const { t } = useTranslation();
  const counts = useHomeCounts().data;
  if (!counts) return null;
  const due = wordbookId ? counts.byWordbookId[wordbookId]?.due : counts.due;
  if (!due?.totalCount)
    return <Button label={t('home.lookUp')} onPress={() => router.navigate('/translate')} />;
  return (
    <Button
      label={t('progress.startStudying')}
      onPress={() => router.push(wordbookId ? `/study?wordbookId=${wordbookId}` : '/study')}
    />
  );
}

export function EmptyProgress({ wordbookId }: { wordbookId: string | null }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Sprout} title={t('progress.emptyTitle')} message={t('progress.emptyMessage')}>
      <NextStepButton wordbookId={wordbookId} />
    </EmptyState>
  );
}
