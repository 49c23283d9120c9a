import {Icon, Row, Tappable, Text} from '../basics';

/** A toolbar button: small to the eye, full size to the thumb. */
export default function SmallButton({label, icon, active = false, ...props}) {
  const ink = active ? 'white' : 'link';
  return (
    <Tappable justifyContent="center" flexShrink={1} {...props}>
      <Row
        gap="xs"
        px="m"
        py="s"
        borderRadius="s"
        borderWidth={1}
        borderColor={active ? 'primary' : 'hairline'}
        bg={active ? 'primary' : 'card'}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="chip" color={ink} flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}
