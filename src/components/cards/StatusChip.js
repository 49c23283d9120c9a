import {memo} from 'react';
import {STATE_LOOKS} from '../../constants/states';
import {inkOn} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Icon, Row, Text} from '../basics';

/** `label` gives another word the look of `state`. */
export default memo(function StatusChip({state, label}) {
  const {t} = useText();
  const {fill, icon} = STATE_LOOKS[state];
  return (
    <Row bg={fill} gap="xs" px="s" py="xs" borderRadius="s" maxWidth="100%">
      <Icon name={icon} size={14} color={inkOn(fill)} />
      <Text variant="chip" color={inkOn(fill)} flexShrink={1}>
        {label ?? t(`state.${state}`)}
      </Text>
    </Row>
  );
});
