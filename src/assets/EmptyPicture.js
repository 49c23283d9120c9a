import {useTheme} from '@shopify/restyle';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

export default function EmptyPicture() {
  const {linkTint, sky, card} = useTheme().colors;
  return (
    <Svg aria-hidden width={112} height={96} viewBox="0 0 112 96">
      <Rect x={16} y={10} width={80} height={80} rx={20} fill={linkTint} />
      <Rect
        x={36}
        y={24}
        width={40}
        height={52}
        rx={6}
        fill={card}
        stroke={sky}
        strokeWidth={3}
      />
      <Path
        d="M45 39h22M45 50h22M45 61h12"
        stroke={sky}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={102} cy={14} r={4} fill={sky} />
      <Circle cx={7} cy={34} r={3} fill={sky} />
      <Circle cx={105} cy={72} r={2} fill={sky} />
    </Svg>
  );
}
