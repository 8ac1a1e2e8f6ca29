import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `message` when it appears; iOS ignores the `alert` role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
