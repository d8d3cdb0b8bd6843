import type { CardText, Sources } from '@flashcard/core/model/card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Section } from '../../ui/Section';

interface FieldProps {
  entry: CardText & { sources: Sources | null };
  field: keyof CardText;
}

export function AiBadge({ entry, field }: FieldProps) {
  const { t } = useTranslation();
  return (
    entry.sources?.origins[field] === 'model' && (
      <Badge icon={Sparkles} tone="purple" label={t('entry.aiWritten')} />
    )
  );
}

/** One field of an entry under its heading, marked if the model wrote it. An empty field shows nothing. */
export function EntrySection({ entry, field, children }: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  if (entry[field].length === 0) return null;
  return (
    <Section title={t(`field.${field}`)} accessory={<AiBadge entry={entry} field={field} />}>
      {children}
    </Section>
  );
}
