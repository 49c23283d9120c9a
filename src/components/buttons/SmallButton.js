import {Icon, Row, Tappable, Text} from '../basics';
import Spinner from '../basics/Spinner';

/** A toolbar button: small to the eye, full size to the thumb. */
export default function SmallButton({
  label,
  icon,
  active = false,
  busy = false,
  ...props
}) {
  const ink = active ? 'white' : 'link';
  return (
    <Tappable
      aria-busy={busy}
      justifyContent="center"
      flexShrink={1}
      {...props}>
      <Row
        justifyContent="center"
        gap="xs"
        px="m"
        py="s"
        borderRadius="s"
        borderWidth={1}
        borderColor={active ? 'primary' : 'hairline'}
        bg={active ? 'primary' : 'card'}>
        {busy ? (
          <Spinner color={ink} />
        ) : (
          icon && <Icon name={icon} size={18} color={ink} />
        )}
        <Text variant="chip" color={ink} flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}
