import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { sizes, spacing, typography, useTheme } from './theme';
import { useIsCompact } from './useIsCompact';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder and context explain the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, textScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Large text would be cut off in a placeholder, so a label that stands there moves above the field.
  const movesLabelOut = useIsCompact() && inputProps.placeholder === label;
  const restingBorder = isFocused ? colors.accent : colors.inputBorder;
  return (
    <Column gap="xs">
      {(!isLabelHidden || movesLabelOut) && (
        <Text variant="caption" color="muted" isBold>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          { backgroundColor: colors.panel, borderColor: error ? colors.danger : restingBorder },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          placeholder={movesLabelOut ? undefined : inputProps.placeholder}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, fontSize: typography.body.fontSize * textScale },
            style,
          ]}
        />
        {trailing}
      </Row>
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, padding: 1, borderRadius: sizes.radius },
  focusedFrame: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 72,
    maxHeight: 260,
    textAlignVertical: 'top',
    // A phone's multiline input grows with its text; this makes a browser's do the same.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
});
