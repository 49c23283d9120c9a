import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Row, Text} from '../basics';
import {useAnnouncement} from '../basics/useAnnouncement';

// It lies over the header, whose buttons must stay within reach.
const SEE_THROUGH = {pointerEvents: 'none'};

export default function Toast({message}) {
  const {top} = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Row
      role="status"
      style={SEE_THROUGH}
      position="absolute"
      top={top + 6}
      left={12}
      right={12}
      p="m"
      gap="s"
      borderRadius="m"
      borderWidth={1}
      borderColor="success"
      bg="successTint">
      <Icon name="check-circle" color="success" />
      <Text variant="label" flex={1}>
        {message}
      </Text>
    </Row>
  );
}
