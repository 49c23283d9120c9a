import {Children} from 'react';
import {Box} from '../basics';

/** Buttons side by side, stacking when their labels no longer fit. */
export default function ButtonRow({children}) {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {Children.map(
        children,
        button =>
          button && (
            <Box flexGrow={1} minWidth="30%" maxWidth="100%">
              {button}
            </Box>
          ),
      )}
    </Box>
  );
}
