import {Box, Tappable} from '../basics';

export default function Card(props) {
  const Surface = props.onPress ? Tappable : Box;
  return (
    <Surface
      bg="card"
      p="l"
      gap="m"
      borderRadius="m"
      borderWidth={1}
      borderColor="hairline"
      {...props}
    />
  );
}
