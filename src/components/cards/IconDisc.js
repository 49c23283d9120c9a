import {memo} from 'react';
import {inkOn} from '../../constants/theme';
import {Box, Icon} from '../basics';

/** Pale blue unless it is given a `fill`. */
export default memo(function IconDisc({icon, fill, size = 40}) {
  return (
    <Box
      width={size}
      height={size}
      borderRadius="round"
      alignItems="center"
      justifyContent="center"
      bg={fill ?? 'linkTint'}>
      <Icon
        name={icon}
        size={Math.round(size * 0.58)}
        color={fill ? inkOn(fill) : 'link'}
      />
    </Box>
  );
});
