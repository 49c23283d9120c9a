import {Box, Icon, Tappable, Text} from '../basics';

export default function IconButton({
  icon,
  label,
  color,
  size,
  badge = 0,
  ...props
}) {
  return (
    <Tappable
      aria-label={label}
      alignItems="center"
      justifyContent="center"
      {...props}>
      <Icon name={icon} color={color} size={size} />
      {badge > 0 && (
        <Box
          position="absolute"
          top={4}
          right={2}
          minWidth={18}
          px="xs"
          borderRadius="round"
          bg="red">
          <Text
            variant="chip"
            color="white"
            textAlign="center"
            maxFontSizeMultiplier={1.3}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </Box>
      )}
    </Tappable>
  );
}
