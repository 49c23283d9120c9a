import {AppState} from 'react-native';
import {createServerNotifier} from '../serverNotifier';
import {createTray} from './tray';

export const createDeviceNotifier = connectivity =>
  createServerNotifier({
    tray: createTray(),
    onReturn(renew) {
      let wasConnected = true;
      const unsubscribe = connectivity.subscribe(connected => {
        if (connected && !wasConnected) {
          renew();
        }
        wasConnected = connected;
      });
      const foreground = AppState.addEventListener(
        'change',
        state => state === 'active' && renew(),
      );
      return () => {
        unsubscribe();
        foreground.remove();
      };
    },
  });
