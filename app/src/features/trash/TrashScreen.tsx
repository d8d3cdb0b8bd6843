import {
  listTrash,
  restoreTrashItem,
  TRASH_PAGE_SIZE,
  type TrashItem,
} from '@flashcard/core/collection/trash';
import Book from 'lucide-react-native/icons/book';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { RowList } from '../../ui/RowList';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import { usePagedCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';

function TrashRow({ item }: { item: TrashItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompact();
  const runWrite = useWrite();
  const label = t('trash.restoreItem', { name: item.title });
  const restoreItem = () =>
    runWrite((transaction) => restoreTrashItem(transaction, item), {
      undoMessage: t('trash.restored', { name: item.title }),
    });
  const date = formatDate(item.deletedAt);
  return (
    <ListRow
      icon={item.kind === 'wordbook' ? Book : StickyNote}
      title={item.title}
      subtitle={
        item.kind === 'wordbook' ? `${t('common.cardCount', { count: item.cardCount })} · ${date}` : date
      }
      trailing={
        isCompact ? (
          <IconButton icon={RotateCcw} color="accent" label={label} onPress={restoreItem} />
        ) : (
          <Button
            variant="plain"
            label={t('common.restore')}
            accessibilityLabel={label}
            onPress={restoreItem}
          />
        )
      }
    />
  );
}

export function TrashScreen() {
  const { t } = useTranslation();
  const items = usePagedCollectionQuery(['trash'], ['card', 'wordbook'], TRASH_PAGE_SIZE, listTrash);
  return (
    <Screen title={t('trash.title')} hasOwnScroll>
      <RowList
        query={items}
        header={
          <Text variant="caption" color="muted" style={{ padding: spacing.lg, paddingTop: 0 }}>
            {t('trash.retention')}
          </Text>
        }
        emptyState={<EmptyState icon={Trash} title={t('trash.emptyTitle')} message={t('trash.retention')} />}
        renderRow={(item) => <TrashRow item={item} />}
      />
    </Screen>
  );
}
