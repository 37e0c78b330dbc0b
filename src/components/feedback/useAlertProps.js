import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Returns the props of an alert. iOS has no live regions, so it announces `announcement`. */
export function useAlertProps(announcement) {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return { role: 'alert', 'aria-live': 'polite' };
}
