import {useWindowDimensions} from 'react-native';
import {Row, Text} from '../basics';
import Card from './Card';
import IconDisc from './IconDisc';

// Three cards fit a 320 dp screen at the default font scale.
const MIN_CARD_WIDTH = 88;

/** Big numbers side by side, wrapping into rows: {key, icon, fill, label, figure, captions, chosen?, onPress?}. */
export default function FigureCards({figures}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row alignItems="stretch" flexWrap="wrap" gap="s">
      {figures.map(
        ({key, icon, fill, label, figure, captions, chosen, onPress}) => (
          <Card
            key={key}
            flexBasis={MIN_CARD_WIDTH * fontScale}
            flexGrow={1}
            alignItems="center"
            px="xs"
            py="m"
            gap="none"
            borderColor={chosen ? 'link' : 'hairline'}
            bg={chosen ? 'linkTint' : 'card'}
            onPress={onPress}
            {...(chosen !== undefined && {
              role: 'radio',
              'aria-checked': chosen,
            })}>
            <IconDisc
              icon={chosen ? 'check' : icon}
              fill={chosen ? 'primary' : fill}
              size={32}
            />
            <Text variant="value" textAlign="center" flexGrow={1} mt="xs">
              {label}
            </Text>
            <Text variant="figure">{figure}</Text>
            {captions.map(caption => (
              <Text key={caption} variant="caption" textAlign="center">
                {caption}
              </Text>
            ))}
          </Card>
        ),
      )}
    </Row>
  );
}
