import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

export function announceMessage(message) {
  if (Platform.OS === 'ios') {
    // Without `queue`, each message interrupts the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader say `message` when it appears. On a phone, the alert and status roles announce nothing. */
export function useAnnouncement(message) {
  // Undefined outside a screen. Screens stay mounted under the focused one.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      announceMessage(message);
    }
  }, [message, navigation]);
}
