import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {useIsFocused} from '@react-navigation/native';

/** Calls `onViewed(data)` after each load of a `useRecord` result, if the screen is focused and the app is in the foreground. */
export function useOnRecordViewed({data, asOf}, onViewed) {
  const focused = useIsFocused();
  const reportView = useEffectEvent(() => {
    if (data && AppState.currentState === 'active') {
      onViewed(data);
    }
  });
  useEffect(() => {
    if (focused) {
      reportView();
    }
  }, [focused, asOf]);
}
