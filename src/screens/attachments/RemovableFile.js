import IconButton from '../../components/buttons/IconButton';
import Card from '../../components/cards/Card';
import {useText} from '../../translations/useText';
import FileRow from './FileRow';

/** A file selected in a form, with a button that removes it. */
export default function RemovableFile({file, thumbnail, disabled, onRemove}) {
  const {t} = useText();
  return (
    <Card p="s" pl="m">
      <FileRow file={file} thumbnail={thumbnail}>
        <IconButton
          icon="close"
          label={t('attachments.remove', {name: file.name})}
          disabled={disabled}
          onPress={onRemove}
        />
      </FileRow>
    </Card>
  );
}
