import {Box, Row, Text} from '../basics';
import Card from './Card';
import StatusChip from './StatusChip';

// A value that does not fit beside its label drops to a line of its own.
function DetailRow({label, value, long, strong}) {
  return (
    <Box flexDirection="row" flexWrap="wrap" columnGap="l">
      <Text
        variant={strong ? 'strong' : 'subtitle'}
        width={long ? '100%' : undefined}
        maxWidth="100%">
        {label}
      </Text>
      <Text
        variant={strong ? 'strong' : 'value'}
        flexGrow={1}
        maxWidth="100%"
        textAlign={long ? 'left' : 'right'}>
        {value}
      </Text>
    </Box>
  );
}

/** `rows` are {label, value, long?, strong?}. A row without a value is left out. */
export default function DetailCard({
  title,
  state,
  stateLabel,
  rows = [],
  children,
}) {
  return (
    <Card>
      {title && (
        <Row flexWrap="wrap" justifyContent="space-between" gap="s">
          <Text
            role="heading"
            aria-level={2}
            variant="cardTitle"
            flexShrink={1}>
            {title}
          </Text>
          {state && <StatusChip state={state} label={stateLabel} />}
        </Row>
      )}
      {rows.map(
        (row, index) =>
          row && row.value != null && <DetailRow key={index} {...row} />,
      )}
      {children}
    </Card>
  );
}
