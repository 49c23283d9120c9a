import {memo} from 'react';
import {Box, Icon, Row, Text} from '../../components/basics';
import Avatar from '../../components/cards/Avatar';

/** One reply. It is the reader's own unless it has an `author`. */
export default memo(function Bubble({
  author,
  body,
  foot,
  footIcon,
  fill = 'primary',
}) {
  const [ink, faintInk] = author ? ['text', 'muted'] : ['white', 'white'];
  return (
    <Row
      alignItems="flex-end"
      justifyContent={author ? 'flex-start' : 'flex-end'}
      gap="s">
      {author && (
        <Box borderRadius="round" borderWidth={2} borderColor="card">
          <Avatar name={author} size={32} />
        </Box>
      )}
      <Box
        maxWidth="80%"
        p="m"
        gap="xs"
        borderRadius="l"
        borderWidth={1}
        borderColor={author ? 'hairline' : fill}
        bg={author ? 'card' : fill}>
        {author && <Text variant="strong">{author}</Text>}
        <Text selectable color={ink}>
          {body}
        </Text>
        <Row justifyContent="flex-end" gap="xs">
          {footIcon && <Icon name={footIcon} size={14} color={faintInk} />}
          <Text variant="caption" color={faintInk} flexShrink={1}>
            {foot}
          </Text>
        </Row>
      </Box>
    </Row>
  );
});
