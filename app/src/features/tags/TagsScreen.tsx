import { deleteTag, mergeTags, type ListedTag } from '@flashcard/core/collection/tags';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../ui/ActionMenu';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowList } from '../../ui/RowList';
import { Screen } from '../../ui/Screen';
import { SelectSheet } from '../../ui/SelectRow';
import { EmptyState } from '../../ui/States';
import { useWrite } from '../profile/useWrite';
import { RenameTagSheet } from './RenameTagSheet';
import { tagTones } from './TagBadge';
import { useTagsWithCounts } from './useTags';

export function TagsScreen() {
  const { t } = useTranslation();
  const tags = useTagsWithCounts(null);
  const runWrite = useWrite();
  const [sheet, setSheet] = useState<{ type: 'actions' | 'rename' | 'merge'; tag: ListedTag } | null>(null);
  const closeSheet = () => setSheet(null);

  function mergeInto(source: ListedTag, targetId: string) {
    void runWrite((transaction) => mergeTags(transaction, source.id, targetId), {
      undoMessage: t('common.merged'),
    });
  }

  function startMerge(tag: ListedTag) {
    if (tag.duplicateOfId) mergeInto(tag, tag.duplicateOfId);
    else setSheet({ type: 'merge', tag });
  }

  function removeTag({ id, displayName: name }: ListedTag) {
    void runWrite((transaction) => deleteTag(transaction, id), { undoMessage: t('tags.deleted', { name }) });
  }

  const otherTags = tags.data?.filter((tag) => tag.id !== sheet?.tag.id) ?? [];
  return (
    <Screen title={t('tags.title')} hasOwnScroll>
      <RowList
        query={tags}
        emptyState={<EmptyState icon={Tag} title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />}
        renderRow={(tag) => (
          <ListRow
            leading={<Icon icon={Tag} color={tagTones[tag.color]} />}
            title={tag.displayName}
            value={t('common.cardCount', { count: tag.cardCount })}
            onPress={() => setSheet({ type: 'actions', tag })}
          />
        )}
      />
      {sheet?.type === 'actions' && (
        <ActionSheet
          title={sheet.tag.displayName}
          onClose={closeSheet}
          actions={[
            {
              title: t('tags.showCards'),
              icon: List,
              onPress: () => router.push(`/search?tagId=${sheet.tag.id}`),
            },
            { title: t('tags.rename'), icon: Pencil, onPress: () => setSheet({ ...sheet, type: 'rename' }) },
            otherTags.length > 0 && {
              title: t(sheet.tag.duplicateOfId ? 'common.merge' : 'tags.merge'),
              icon: Merge,
              onPress: () => startMerge(sheet.tag),
            },
            {
              title: t('tags.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => removeTag(sheet.tag),
            },
          ]}
        />
      )}
      {sheet?.type === 'rename' && <RenameTagSheet tag={sheet.tag} onClose={closeSheet} />}
      {sheet?.type === 'merge' && (
        <SelectSheet<string>
          title={t('tags.merge')}
          options={otherTags.map((tag) => ({ value: tag.id, label: tag.displayName }))}
          value={undefined}
          onChange={(targetId) => mergeInto(sheet.tag, targetId)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
