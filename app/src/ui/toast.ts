import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

/** A short message with no button. A message with Undo goes to the snackbar. */
export function showToast(title: string, preset: 'done' | 'error' = 'done'): void {
  toast({ title, preset, duration: preset === 'error' ? 5 : 2 });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
}
