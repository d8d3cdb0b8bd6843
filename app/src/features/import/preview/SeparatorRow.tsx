import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { SelectSheet } from '../../../ui/SelectRow';
import { TextField } from '../../../ui/TextField';

const namedSeparators = [
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['none', ''],
] as const;

export function SeparatorRow({ value, onChange }: { value: string; onChange: (separator: string) => void }) {
  const { t } = useTranslation();
  /** The text of the sheet's field; null while the sheet is closed. */
  const [customSeparator, setCustomSeparator] = useState<string | null>(null);
  const options = namedSeparators.map(([name, separator]) => ({
    value: separator,
    label: t(`import.separators.${name}`),
  }));
  const namedOption = options.find((option) => option.value === value);

  function applyCustomSeparator() {
    setCustomSeparator(null);
    if (customSeparator) onChange(customSeparator);
  }

  return (
    <>
      <ListRow
        title={t('import.separator')}
        value={namedOption?.label ?? value}
        onPress={() => setCustomSeparator(namedOption ? '' : value)}
      />
      {customSeparator !== null && (
        <SelectSheet<string>
          title={t('import.separator')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setCustomSeparator(null)}
        >
          <TextField
            label={t('import.separators.other')}
            autoCapitalize="none"
            autoCorrect={false}
            value={customSeparator}
            onChangeText={setCustomSeparator}
            onSubmitEditing={applyCustomSeparator}
          />
          <Button variant="secondary" label={t('common.done')} onPress={applyCustomSeparator} />
        </SelectSheet>
      )}
    </>
  );
}
