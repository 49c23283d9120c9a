import {Box} from '../basics';

/** The strip pinned under a screen, for its main action. */
export default function Footer({children}) {
  return (
    <Box
      bg="card"
      px="l"
      py="m"
      gap="s"
      borderTopWidth={1}
      borderColor="hairline">
      {children}
    </Box>
  );
}
