import {Box, Text} from '../basics';
import Card from './Card';
import IconDisc from './IconDisc';

/** Two columns of {icon, fill, title, onPress}. */
export default function TileGrid({tiles}) {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-between"
      rowGap="l">
      {tiles.map(({icon, fill, title, onPress}) => (
        <Card
          key={title}
          width="47.5%"
          minHeight={112}
          gap="s"
          onPress={onPress}>
          <IconDisc icon={icon} fill={fill} />
          <Text variant="cardTitle">{title}</Text>
        </Card>
      ))}
    </Box>
  );
}
