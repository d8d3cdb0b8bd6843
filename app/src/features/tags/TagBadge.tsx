import type { ListedTag } from '@flashcard/core/collection/tags';
import type { TagColor } from '@flashcard/core/model/tag';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

export const tagTones: Record<TagColor, Tone> = {
  blue: 'accent',
  green: 'success',
  amber: 'warning',
  red: 'danger',
  purple: 'purple',
  teal: 'teal',
};

export function TagBadge({ tag }: { tag: ListedTag }) {
  return <Badge label={`#${tag.displayName}`} tone={tagTones[tag.color]} />;
}
