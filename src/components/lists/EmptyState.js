import EmptyPicture from '../../assets/EmptyPicture';
import {Box, Text} from '../basics';
import Button from '../buttons/Button';

/** A one-line prompt, with the button that follows from it. */
export default function EmptyState({text, action, onPress}) {
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      p="xxl"
      gap="l">
      <EmptyPicture />
      <Text variant="cardTitle" textAlign="center">
        {text}
      </Text>
      {onPress && <Button label={action} minWidth={160} onPress={onPress} />}
    </Box>
  );
}
