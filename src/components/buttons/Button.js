import {Icon, Tappable, Text} from '../basics';
import Spinner from '../basics/Spinner';

const KINDS = {
  primary: {fill: 'primary', edge: 'primary', ink: 'white'},
  secondary: {fill: 'transparent', edge: 'link', ink: 'link'},
  danger: {fill: 'transparent', edge: 'error', ink: 'error'},
};

export default function Button({
  label,
  icon,
  kind = 'primary',
  busy = false,
  disabled = false,
  ...props
}) {
  const {fill, edge, ink} = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      px="l"
      py="s"
      borderRadius="m"
      borderWidth={1}
      borderColor={edge}
      bg={fill}
      {...props}>
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="cardTitle" color={ink} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Tappable>
  );
}
