import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/**
 * For a screen whose header Back does something other than pop it. While `enabled`,
 * Android's Back calls `onBack`, and iOS's swipe, which can only pop, is off.
 */
export function useSystemBack(enabled, onBack) {
  const navigation = useNavigation();
  const isActive = useIsFocused() && enabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    navigation.setOptions({gestureEnabled: !enabled});
  }, [navigation, enabled]);

  useEffect(() => {
    if (isActive) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [isActive]);
}
