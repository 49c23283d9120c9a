import {Box, Icon, Tappable, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';

/** A row of a menu or a sheet. Given `chosen`, it is one of a set of choices. */
export default function MenuRow({
  icon,
  label,
  description,
  danger,
  chosen,
  first,
  onPress,
}) {
  const isTextLarge = useIsTextLarge();
  const color = danger ? 'error' : 'text';
  const isChoice = chosen !== undefined;
  const mark = chosen ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <Tappable
      {...(isChoice && {role: 'radio', 'aria-checked': chosen})}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      minHeight={58}
      gap="m"
      py="s"
      borderTopWidth={first ? 0 : 1}
      borderColor="hairline">
      {icon && !isTextLarge && (
        <Box
          bg="page"
          width={40}
          height={40}
          borderRadius="m"
          alignItems="center"
          justifyContent="center">
          <Icon name={icon} size={22} color={color} />
        </Box>
      )}
      <Box flex={1}>
        <Text variant="row" color={color}>
          {label}
        </Text>
        {description ? <Text variant="subtitle">{description}</Text> : null}
      </Box>
      <Icon
        name={isChoice ? mark : 'chevron-right'}
        color={chosen ? 'link' : 'muted'}
      />
    </Tappable>
  );
}
