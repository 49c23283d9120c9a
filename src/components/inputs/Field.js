import {TOUCH_SIZE} from '../../constants/theme';
import {Box, Icon, Row, Text} from '../basics';
import {useAnnouncement} from '../basics/useAnnouncement';

/** The outline and fill of a field's box, as Box props. */
export function fieldBox({error, focused}) {
  const [borderColor, bg] = (error && ['error', 'errorTint']) ||
    (focused && ['link', 'linkTint']) || ['outline', 'card'];
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: 'm',
    borderColor,
    bg,
  };
}

/** What a screen reader says after an input's label. aria-required and aria-invalid have no effect on a phone. */
export const getFieldHint = (t, {required, error}) =>
  [required && t('common.required'), error].filter(Boolean).join('. ') ||
  undefined;

/** The label above an input, and its error or hint beneath. */
export default function Field({label, required, hint, error, children}) {
  useAnnouncement(error && [label, error].filter(Boolean).join('. '));
  return (
    <Box gap="xs">
      {label && (
        <Text aria-hidden variant="label">
          {label}
          {required && (
            <Text variant="label" color="error">
              {' '}
              *
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap="xs">
          <Icon name="alert-circle" size={18} color="error" />
          <Text role="alert" variant="caption" color="error" flex={1}>
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Box>
  );
}
