import {Tappable, Text} from '../basics';

export default function LinkButton({label, color = 'link', ...props}) {
  return (
    <Tappable justifyContent="center" {...props}>
      <Text
        variant="label"
        color={color}
        textAlign="center"
        textDecorationLine="underline">
        {label}
      </Text>
    </Tappable>
  );
}
