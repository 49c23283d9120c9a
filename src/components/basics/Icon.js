import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@shopify/restyle';
import {memo} from 'react';

/** Decoration only: the control around an icon carries the name. */
export default memo(function Icon({name, size = 24, color = 'text'}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
