import {Box, Row, Text} from '../../components/basics';
import ProgressBar from '../../components/basics/ProgressBar';

export default function Progress({label, share}) {
  return (
    <Box gap="xs">
      <Row justifyContent="space-between" gap="m">
        <Text variant="subtitle" flexShrink={1}>
          {label}
        </Text>
        <Text variant="label">{Math.floor(share * 100)}%</Text>
      </Row>
      <ProgressBar label={label} share={share} />
    </Box>
  );
}
