import { router } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';
import FileInput from 'lucide-react-native/icons/file-input';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { WordbookFormSheet } from './WordbookFormSheet';

const startOptions = [
  { key: 'list', icon: GraduationCap, route: '/new/list' },
  { key: 'text', icon: ScanText, route: '/new/text' },
  { key: 'topic', icon: Sparkles, route: '/new/topic' },
  { key: 'import', icon: FileInput, route: '/import' },
] as const;

/** The ways to make a wordbook. */
export function StartOptions() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);

  function openNewWordbook(wordbookId: string) {
    if (router.canDismiss()) router.dismissAll();
    router.push(`/wordbook/${wordbookId}`);
  }

  return (
    <>
      <RowGroup>
        {startOptions.map(({ key, icon, route }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`start.${key}`)}
            subtitle={t(`start.${key}Hint`)}
            onPress={() => router.push(route)}
          />
        ))}
        <ListRow
          icon={BookPlus}
          title={t('start.empty')}
          subtitle={t('start.emptyHint')}
          onPress={() => setIsCreating(true)}
        />
      </RowGroup>
      {isCreating && <WordbookFormSheet onSaved={openNewWordbook} onClose={() => setIsCreating(false)} />}
    </>
  );
}
