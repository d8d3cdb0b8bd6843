import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckRow } from './CheckRow';
import type { Option } from './Chip';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './Panel';
import { Sheet } from './Sheet';

interface SelectProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: SelectProps<Value> & { onClose: () => void; children?: ReactNode }) {
  function selectValue(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > 0 && (
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map((option) => (
              <CheckRow
                key={String(option.value)}
                type="radio"
                title={option.label}
                subtitle={option.description}
                isChecked={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {children}
    </Sheet>
  );
}

/** A row that shows the selected option and opens a sheet of all of them. */
export function SelectRow<Value>({ icon, ...props }: SelectProps<Value> & { icon?: IconComponent }) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow icon={icon} title={props.title} value={selected?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <SelectSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
