import {memo} from 'react';
import {Box, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';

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
export const LedgerRow = memo(function LedgerRow({
  title,
  description,
  date,
  isCredit,
  amount,
  balance,
  children,
}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Box
      flexDirection={isTextLarge ? 'column' : 'row'}
      columnGap="m"
      pb="m"
      borderBottomWidth={1}
      borderColor="hairline">
      <Box flex={isTextLarge ? undefined : 1}>
        <Text variant="row">{title}</Text>
        {description ? <Text variant="subtitle">{description}</Text> : null}
        <Text variant="caption">{date}</Text>
        {children}
      </Box>
      <Box alignItems="flex-end" maxWidth={isTextLarge ? '100%' : '50%'}>
        <Text variant="cardTitle" color={isCredit ? 'success' : 'error'}>
          {(isCredit ? '+' : '−') + amount}
        </Text>
        <Text variant="subtitle" textAlign="right">
          {balance}
        </Text>
      </Box>
    </Box>
  );
});
