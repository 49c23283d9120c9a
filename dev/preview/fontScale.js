import {flushSync} from 'react-dom';
import {Dimensions} from 'react-native';
import {listAncestorProps} from './reactProps.js';

// react-native-web gives `dir` to each outermost Text and to each TextInput.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *';

let fontScale = 1;
let styleOverrides = [];

// react-native-web always reports a fontScale of 1. This listener runs before the app's.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

function getMultiplier(element) {
  for (const props of listAncestorProps(element)) {
    if (props.allowFontScaling === false) {
      return 1;
    }
    if (props.maxFontSizeMultiplier) {
      return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
  }
  return fontScale;
}

function getScaledStyle(element) {
  const multiplier = getMultiplier(element);
  const {fontSize, lineHeight} = getComputedStyle(element);
  const scaleLength = length =>
    length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
  return {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)};
}

/** Emulates the phone's text size setting for the text that is mounted now. */
export function setFontScale(scale) {
  fontScale = scale;
  styleOverrides.forEach(override => override.cancel());
  flushSync(() => visualViewport.dispatchEvent(new Event('resize')));
  const elements =
    scale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
  const styles = elements.map(getScaledStyle);
  // A filled animation overrides the inline styles that React owns without changing them.
  styleOverrides = elements.map((element, index) =>
    element.animate(styles[index], {fill: 'forwards'}),
  );
}
