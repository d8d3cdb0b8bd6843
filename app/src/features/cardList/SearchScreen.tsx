import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { CardBrowser } from './CardBrowser';
import { SelectionBar } from './SelectionBar';
import { useCardBrowser } from './useCardBrowser';

export function SearchScreen() {
  const { t } = useTranslation();
  const { tagId } = useLocalSearchParams<{ tagId?: string }>();
  const browser = useCardBrowser(null, tagId);
  return (
    <Screen
      title={t('search.title')}
      hasOwnScroll
      actions={
        <IconButton
          icon={ListChecks}
          label={t('selection.start')}
          onPress={() => browser.setSelectedIds(new Set())}
        />
      }
      footer={browser.selectedIds && <SelectionBar browser={browser} />}
    >
      <CardBrowser
        browser={browser}
        emptyState={
          <EmptyState icon={BookOpen} title={t('wordbook.emptyTitle')} message={t('wordbook.emptyMessage')} />
        }
      />
    </Screen>
  );
}
