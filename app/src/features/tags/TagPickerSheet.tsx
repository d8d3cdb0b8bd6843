import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { getTagNames, TagPicker, type TagSelection } from './TagPicker';

interface TagPickerSheetProps {
  title: string;
  allowsNew: boolean;
  onConfirm: (tagNames: string[]) => void;
  onClose: () => void;
}

export function TagPickerSheet({ title, allowsNew, onConfirm, onClose }: TagPickerSheetProps) {
  const [selection, setSelection] = useState<TagSelection>({ names: [], draft: '' });
  const tagNames = getTagNames(selection);

  function confirmTags() {
    onClose();
    onConfirm(tagNames);
  }

  return (
    <Sheet title={title} onClose={onClose} ignoresBackdrop={tagNames.length > 0}>
      <TagPicker value={selection} onChange={setSelection} allowsNew={allowsNew} />
      <Button label={title} isDisabled={tagNames.length === 0} onPress={confirmTags} />
    </Sheet>
  );
}
