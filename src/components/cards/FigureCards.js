import {ScrollView} from 'react-native';
import {Box, Icon, Row, Text} from '../basics';
import Card from './Card';
import IconDisc from './IconDisc';

/** A sideways row of big numbers: {key, icon, fill, label, figure, caption, chosen?, onPress?}. */
export default function FigureCards({figures}) {
  return (
    <Box mx="bleed">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row alignItems="stretch" px="l" gap="m">
          {figures.map(
            ({key, icon, fill, label, figure, caption, chosen, onPress}) => (
              <Card
                key={key}
                minWidth={180}
                gap="none"
                borderColor={chosen ? 'link' : 'hairline'}
                bg={chosen ? 'linkTint' : 'card'}
                onPress={onPress}
                {...(chosen !== undefined && {
                  role: 'radio',
                  'aria-checked': chosen,
                })}>
                <Row gap="s" mb="xs">
                  <IconDisc icon={icon} fill={fill} size={32} />
                  <Text flexGrow={1}>{label}</Text>
                  {chosen !== undefined && (
                    <Icon
                      name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                      size={20}
                      color={chosen ? 'link' : 'muted'}
                    />
                  )}
                </Row>
                <Text variant="figure">{figure}</Text>
                {caption && <Text variant="caption">{caption}</Text>}
              </Card>
            ),
          )}
        </Row>
      </ScrollView>
    </Box>
  );
}
