import {Row} from '../basics';

/** A list's filters and other small buttons. */
export default function Toolbar({children}) {
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
      {children}
    </Row>
  );
}
