import {Box, Icon, Row, Text} from '../basics';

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
        {facts.map(({icon, label, value}, index) => (
          <Row key={index} gap="s">
            <Icon name={icon} size={17} color="muted" />
            <Text variant="value" flex={1}>
              {label && <Text variant="subtitle">{label}: </Text>}
              {value}
            </Text>
          </Row>
        ))}
      </Box>
      {children}
    </Row>
  );
}
