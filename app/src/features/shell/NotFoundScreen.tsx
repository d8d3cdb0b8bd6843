import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';

/** For an unknown link, and for a wordbook or card that has been deleted. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState icon={SearchX} title={t('errors.notFound')}>
        <Button label={t('notFound.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
