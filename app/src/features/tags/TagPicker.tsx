import { limits } from '@flashcard/core/model/limits';
import { tagFormSchema } from '@flashcard/core/model/tag';
import { toSearchKey, toTermKey } from '@flashcard/core/model/text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useTags } from './useTags';

/** An imported deck can have thousands of tags; typing narrows them down. */
const MAX_SUGGESTION_COUNT = 12;

export interface TagSelection {
  names: string[];
  /** Typed text that has not been added yet. */
  draft: string;
}

/** The selected names, with a valid draft counted as one of them so that saving does not drop it. */
export function getTagNames({ names, draft }: TagSelection): string[] {
  const name = tagFormSchema.shape.name.safeParse(draft).data;
  return name && !names.map(toTermKey).includes(toTermKey(name)) ? [...names, name] : names;
}

interface TagPickerProps {
  value: TagSelection;
  onChange: (value: TagSelection) => void;
  allowsNew?: boolean;
}

export function TagPicker({ value, onChange, allowsNew = true }: TagPickerProps) {
  const { t } = useTranslation();
  const { names, draft } = value;
  const { data: tags = [] } = useTags();
  const selectedKeys = new Set(names.map(toTermKey));
  const suggestions = tags
    .map((tag) => tag.name)
    .filter((name) => toSearchKey(name).includes(toSearchKey(draft)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const namesByKey = new Map([...suggestions, ...names].map((name) => [toTermKey(name), name]));
  const addDraft = () => onChange({ names: getTagNames(value), draft: '' });

  function toggleName(key: string, name: string) {
    onChange({
      names: selectedKeys.has(key) ? names.filter((other) => toTermKey(other) !== key) : [...names, name],
      draft: '',
    });
  }

  return (
    <Column gap="xs">
      <TextField
        label={t('tags.title')}
        placeholder={t(allowsNew ? 'tags.findOrCreate' : 'tags.find')}
        value={draft}
        maxLength={limits.tagNameLength}
        autoCapitalize="none"
        onChangeText={(text) => onChange({ names, draft: text })}
        onSubmitEditing={addDraft}
        trailing={
          allowsNew &&
          draft.trim() !== '' && (
            <IconButton icon={Plus} color="accent" label={t('tags.add')} onPress={addDraft} />
          )
        }
      />
      <Row wraps style={{ columnGap: spacing.sm }}>
        {Array.from(namesByKey, ([key, name]) => (
          <Chip
            key={key}
            label={name}
            isSelected={selectedKeys.has(key)}
            onPress={() => toggleName(key, name)}
          />
        ))}
      </Row>
    </Column>
  );
}
