import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the phone's screen reader say a message when it appears. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
