import {Box, Row, Text} from '../basics';

export function LedgerBand({title}) {
  return (
    <Box bg="band" mx="bleed" px="l" py="m">
      <Text
        role="heading"
        aria-level={2}
        variant="cardTitle"
        color="white"
        textAlign="center">
        {title}
      </Text>
    </Box>
  );
}

/** `amount` is the size of the change, already in words; the sign is always shown. */
export function LedgerRow({
  title,
  description,
  date,
  isCredit,
  amount,
  balance,
  children,
}) {
  return (
    <Row
      alignItems="flex-start"
      gap="m"
      pb="m"
      borderBottomWidth={1}
      borderColor="hairline">
      <Box flex={1}>
        <Text variant="row">{title}</Text>
        {description ? <Text variant="subtitle">{description}</Text> : null}
        <Text variant="caption">{date}</Text>
        {children}
      </Box>
      <Box alignItems="flex-end" maxWidth="50%">
        <Text variant="cardTitle" color={isCredit ? 'success' : 'error'}>
          {(isCredit ? '+' : '−') + amount}
        </Text>
        <Text variant="subtitle" textAlign="right">
          {balance}
        </Text>
      </Box>
    </Row>
  );
}
