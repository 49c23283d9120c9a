import {TOUCH_SIZE} from '../../constants/theme';
import {Box, Text} from '../basics';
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
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Box>
  );
}
