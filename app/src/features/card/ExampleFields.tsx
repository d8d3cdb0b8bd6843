import { limits } from '@flashcard/core/model/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { sizes } from '../../ui/theme';
import type { CardFormValues } from './cardForm';

export function ExampleFields({ control }: { control: Control<CardFormValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'examples' });
  return (
    <Section title={t('field.examples')}>
      {fields.map((example, index) => (
        <Row key={example.id}>
          <Column isFlexible gap="xs">
            {(['src', 'tgt'] as const).map((side) => {
              const label = t(side === 'src' ? 'card.example' : 'card.exampleTranslation', {
                number: index + 1,
              });
              return (
                <FormTextField
                  key={side}
                  control={control}
                  name={`examples.${index}.${side}`}
                  label={label}
                  placeholder={label}
                  isLabelHidden
                  multiline
                  style={{ minHeight: sizes.touchTarget }}
                  lengthLimit={limits.exampleLength}
                />
              );
            })}
          </Column>
          <IconButton
            icon={X}
            color="muted"
            label={t('card.removeExample', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < limits.exampleCount && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('card.addExample')}
          onPress={() => append({ src: '', tgt: '' })}
        />
      )}
    </Section>
  );
}
