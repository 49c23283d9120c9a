import {IMPORT_LIMIT_MB} from '@sevabahi/rules/imports.js';
import {Icon, Tappable, Text} from '../../components/basics';
import Spinner from '../../components/basics/Spinner';
import Field from '../../components/inputs/Field';
import {useText} from '../../translations/useText';
import RemovableFile from '../attachments/RemovableFile';

export default function FileField({
  file,
  busy,
  picking,
  error,
  onPick,
  onRemove,
}) {
  const {t} = useText();
  return (
    <Field label={t('imports.file')} required error={error}>
      {file ? (
        <RemovableFile file={file} disabled={busy} onRemove={onRemove} />
      ) : (
        <Tappable
          aria-label={t('imports.pick')}
          disabled={busy}
          onPress={onPick}
          alignItems="center"
          gap="xs"
          p="l"
          borderRadius="m"
          borderWidth={2}
          borderStyle="dashed"
          borderColor="outline">
          {picking ? (
            <Spinner />
          ) : (
            <Icon name="cloud-upload-outline" size={30} color="link" />
          )}
          <Text variant="label" textAlign="center">
            {t('imports.pick')}
          </Text>
          <Text variant="caption" textAlign="center">
            {t('imports.pickHint', {max: IMPORT_LIMIT_MB})}
          </Text>
        </Tappable>
      )}
    </Field>
  );
}
