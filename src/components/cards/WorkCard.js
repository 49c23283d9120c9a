import {Box, Row, Text} from '../basics';
import Button from '../buttons/Button';
import Card from './Card';
import IconDisc from './IconDisc';

/** Leads a role's Home with the count of its waiting work. */
export default function WorkCard({icon, count, label, action, onPress}) {
  return (
    <Card>
      <Row gap="m">
        <IconDisc icon={icon} fill="primary" size={44} />
        <Box flex={1}>
          <Text variant="figure">{count}</Text>
          <Text variant="subtitle">{label}</Text>
        </Box>
      </Row>
      <Button label={action} onPress={onPress} />
    </Card>
  );
}
