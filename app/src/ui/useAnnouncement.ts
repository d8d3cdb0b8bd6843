import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so text that appears by itself is announced to VoiceOver explicitly. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
