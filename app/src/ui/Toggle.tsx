import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface ToggleProps extends Omit<PressableProps, 'onPress' | 'role'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

/** A pressable with a checked state. react-native-web activates only buttons with Space, so this adds it. */
export function Toggle({ isChecked, onPress, ...props }: ToggleProps) {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown: handleKeyDown } : {};
  return <Pressable {...props} {...keyboardProps} aria-checked={isChecked} onPress={() => onPress()} />;
}
