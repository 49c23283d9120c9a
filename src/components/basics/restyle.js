import {createBox, createText} from '@shopify/restyle';

export const Box = createBox();
export const Text = createText();

export const Row = props => (
  <Box flexDirection="row" alignItems="center" {...props} />
);
