import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  boxRestyleFunctions,
  composeRestyleFunctions,
  textRestyleFunctions,
  useRestyle,
} from '@shopify/restyle';
import {Text as NativeText, View} from 'react-native';
import {getMaxFontScale} from '../../constants/theme';

/** Restyle builds a style for each component that mounts. This builds one for each theme and set of props. */
function composeWithStyleCache(restyleFunctions) {
  const composed = composeRestyleFunctions(restyleFunctions);
  const getCacheForTheme = weakMapMemoize(() => new Map());
  function buildStyle(props, options) {
    const cache = getCacheForTheme(options.theme);
    const key = JSON.stringify(props);
    if (!cache.has(key)) {
      cache.set(key, composed.buildStyle(props, options));
    }
    return cache.get(key);
  }
  return {...composed, buildStyle};
}

const BOX_FUNCTIONS = composeWithStyleCache(boxRestyleFunctions);
const TEXT_FUNCTIONS = composeWithStyleCache(textRestyleFunctions);

/** Returns `props` with a Box's style props turned into `style`. */
export const useBoxProps = props => useRestyle(BOX_FUNCTIONS, props);

export function Box(props) {
  return <View {...useBoxProps(props)} />;
}

export function Row(props) {
  const viewProps = useBoxProps({
    flexDirection: 'row',
    alignItems: 'center',
    ...props,
  });
  return <View {...viewProps} />;
}

export function Text(props) {
  const textProps = useRestyle(TEXT_FUNCTIONS, props);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(props.variant)}
      {...textProps}
    />
  );
}
