import {Box, Text} from '../basics';

function initialsOf(name) {
  const letters = name.split(/\s+/).map(word => [...word][0]);
  return (
    letters[0] + (letters.length > 1 ? letters.at(-1) : '')
  ).toUpperCase();
}

export default function Avatar({name, size = 40}) {
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      borderRadius="round"
      alignItems="center"
      justifyContent="center"
      bg="linkTint">
      <Text
        variant={size > 48 ? 'title' : 'strong'}
        color="link"
        allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Box>
  );
}
