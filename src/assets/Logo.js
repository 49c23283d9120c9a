import {useTheme} from '@shopify/restyle';
import Svg, {Path, Rect} from 'react-native-svg';

/** An open register with a ribbon: the Service Book. */
export default function Logo({size}) {
  const {primary, white, yellow} = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={primary} />
      <Path
        d="M11 19c7-2.5 14-2 19.5 2v27C25 44.5 18 44 11 46zM53 19c-7-2.5-14-2-19.5 2v27c5.5-3.5 12.5-4 19.5-2z"
        fill={white}
      />
      <Path
        d="M16 26c3.5-.6 6.5-.2 10 1.2M16 32c3.5-.6 6.5-.2 10 1.2M16 38c3.5-.6 6.5-.2 10 1.2"
        stroke={primary}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M40 14h8v21l-4-3.5-4 3.5z" fill={yellow} />
    </Svg>
  );
}
