import {useWindowDimensions} from 'react-native';

// A 360 dp screen is below this from a font scale of 1.4.
const MIN_SCALED_WIDTH = 260;

/** Whether text is so large for the screen that a row should stack, or give up its decoration. */
export function useIsTextLarge() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
