import { limits } from '@flashcard/core/model/limits';
import { settingsSchema } from '@flashcard/core/model/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import type { IconComponent } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useSettings } from '../profile/profileContext';
import { parseWholeNumber } from './parseWholeNumber';
import { useUpdateSettings } from './useUpdateSettings';

export function LimitRow({ name, icon }: { name: 'newPerDay' | 'reviewsPerDay'; icon: IconComponent }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const value = useSettings()[name];
  const saveSettings = useUpdateSettings();
  // Null while the sheet is closed.
  const [text, setText] = useState<string | null>(null);
  const parsed = settingsSchema.shape[name].safeParse(parseWholeNumber(text ?? ''));
  const title = t(`settings.${name}`);
  const range = t('settings.limitRange', { limit: limits[name] });

  async function saveLimit() {
    if (parsed.success && (await saveSettings({ [name]: parsed.data }))) setText(null);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={formatNumber(value)} onPress={() => setText(String(value))} />
      {text !== null && (
        <Sheet title={title} onClose={() => setText(null)}>
          <TextField
            label={title}
            isLabelHidden
            inputMode="numeric"
            autoFocus
            selectTextOnFocus
            value={text}
            hint={range}
            error={parsed.success ? undefined : range}
            onChangeText={setText}
            onSubmitEditing={saveLimit}
          />
          <Button label={t('common.save')} isDisabled={!parsed.success} onPress={saveLimit} />
        </Sheet>
      )}
    </>
  );
}
