import {
  useController,
  type Control,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Named in the error. The input itself is not truncated, so pasted text is never cut silently. */
  lengthLimit: number;
}

/** A text field of a form that `zodResolver` validates. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  ...props
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function describeError({ type, message }: FieldError) {
    if (type === 'too_small') return t('form.required');
    if (type === 'too_big') return t('form.tooLong', { limit: lengthLimit });
    return type === 'manual' ? message : t('form.invalid');
  }

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && describeError(fieldState.error)}
    />
  );
}
