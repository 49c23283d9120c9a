import {ScrollView} from 'react-native';
import {Box} from '../basics';

/** The strip pinned under a screen, for its main action. Large text or the keyboard can make it scroll. */
export default function Footer({children}) {
  return (
    <Box bg="card" maxHeight="50%" borderTopWidth={1} borderColor="hairline">
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar>
        <Box px="l" py="m" gap="s">
          {children}
        </Box>
      </ScrollView>
    </Box>
  );
}
