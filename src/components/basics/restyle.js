import {createBox, createText} from '@shopify/restyle';
import {getMaxFontScale} from '../../constants/theme';

const ThemedText = createText();

export const Box = createBox();

export const Text = props => (
  <ThemedText
    maxFontSizeMultiplier={getMaxFontScale(props.variant)}
    {...props}
  />
);

export const Row = props => (
  <Box flexDirection="row" alignItems="center" {...props} />
);
