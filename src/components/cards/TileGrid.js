import {Box, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import Card from './Card';
import IconDisc from './IconDisc';

/** Two columns of {icon, fill, title, onPress}, or one when text is large. */
export default function TileGrid({tiles}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-between"
      rowGap="l">
      {tiles.map(({icon, fill, title, onPress}) => (
        <Card
          key={title}
          width={isTextLarge ? '100%' : '47.5%'}
          minHeight={112}
          pr="xs"
          gap="s"
          onPress={onPress}>
          <IconDisc icon={icon} fill={fill} />
          <Text variant="cardTitle">{title}</Text>
        </Card>
      ))}
    </Box>
  );
}
