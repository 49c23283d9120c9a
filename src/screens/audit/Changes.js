import {Box, Text} from '../../components/basics';
import {useIsTextLarge} from '../../components/basics/useIsTextLarge';
import {useText} from '../../translations/useText';
import {changedFields} from './changedFields';

function Side({label, value, tint}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Box
      flexGrow={1}
      flexBasis={isTextLarge ? '100%' : 120}
      p="s"
      borderRadius="s"
      bg={tint}>
      <Text variant="caption">{label}</Text>
      <Text variant="value">{value}</Text>
    </Box>
  );
}

/** What an audit entry changed, field by field. */
export default function Changes({entry}) {
  const text = useText();
  const {t} = text;
  return changedFields(entry, text).map(({name, label, before, after}) => (
    <Box key={name} gap="xs">
      <Text variant="label">{label}</Text>
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        <Side
          label={t('audit.before')}
          value={before ?? t('audit.blank')}
          tint="errorTint"
        />
        <Side
          label={t('audit.after')}
          value={after ?? t('audit.blank')}
          tint="successTint"
        />
      </Box>
    </Box>
  ));
}
