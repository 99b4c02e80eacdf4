import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message` through a phone's screen reader, which ignores `role="alert"`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
