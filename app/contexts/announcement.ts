import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say `message` when it appears. A browser does that for the alert role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    // Queued, or each of a form's errors would cut off the one before.
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
