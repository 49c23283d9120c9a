import {Box, Text} from '../basics';

/** A few {label, value}s side by side, wrapping when they no longer fit. */
export default function Figures({figures}) {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="m"
      rowGap="s">
      {figures.map(({label, value}) => (
        <Box key={label} maxWidth="100%">
          <Text variant="caption">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Box>
      ))}
    </Box>
  );
}
