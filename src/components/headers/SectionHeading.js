import {Row, Text} from '../basics';
import IconDisc from '../cards/IconDisc';

export default function SectionHeading({icon, title}) {
  return (
    <Row gap="s">
      {icon && <IconDisc icon={icon} fill="primary" size={32} />}
      <Text role="heading" aria-level={2} variant="heading" flex={1}>
        {title}
      </Text>
    </Row>
  );
}
