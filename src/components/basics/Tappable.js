import {Pressable} from 'react-native';
import {TOUCH_SIZE} from '../../constants/theme';
import {useBoxProps} from './restyle';

const FAINT = {opacity: 0.5};

/** Everything that can be pressed: a Box with a role, a thumb-sized area and a pressed look. */
export default function Tappable(props) {
  const {style, ...rest} = useBoxProps({
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    ...props,
  });
  return (
    <Pressable
      role="button"
      {...rest}
      style={({pressed}) => [style, (pressed || props.disabled) && FAINT]}
    />
  );
}
