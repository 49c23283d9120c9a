import {memo} from 'react';
import {Box, Icon, Row, Text} from '../basics';

const Fact = memo(function Fact({icon, label, value}) {
  return (
    <Row gap="s">
      <Icon name={icon} size={17} color="muted" />
      <Text variant="value" flex={1}>
        {label && <Text variant="subtitle">{label}: </Text>}
        {value}
      </Text>
    </Row>
  );
});

/** The ruled lower part of a list card. `facts` are {icon, label?, value}; `children` go at bottom right. */
export default function FactList({facts, children}) {
  return (
    <Row
      alignItems="flex-end"
      gap="s"
      pt="m"
      borderTopWidth={1}
      borderColor="hairline">
      <Box flex={1} gap="s">
        {facts.map((fact, index) => (
          <Fact key={index} {...fact} />
        ))}
      </Box>
      {children}
    </Row>
  );
}
