import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** A screen reader drops an announcement when its focus moves to a new screen or sheet. */
const ANNOUNCEMENT_DELAY_MS = 700;

export function useAnnouncement(message: string) {
  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
