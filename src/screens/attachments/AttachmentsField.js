import {memo, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Box, Icon, Row, Text} from '../../components/basics';
import Spinner from '../../components/basics/Spinner';
import SmallButton from '../../components/buttons/SmallButton';
import Field from '../../components/inputs/Field';
import {useFiles} from '../../hooks/useFiles';
import {useServices} from '../../providers/services';
import {fileStaged} from '../../redux/slices/outbox';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {isPicture} from './FileRow';
import RemovableFile from './RemovableFile';
import {useAttachment} from './useAttachment';

// These are buttons and not a sheet: on iOS a picker opened while a sheet closes never appears.
const SOURCES = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'gallery', icon: 'image-outline'},
  {source: 'pdf', icon: 'file-document-outline'},
];

function ChosenFile({id, disabled, onRemove}) {
  const {files} = useServices();
  const {file, staged} = useAttachment(id);
  const [thumbnail, setThumbnail] = useState();
  const hasThumbnail = staged && isPicture(file);
  useEffect(() => {
    if (hasThumbnail) {
      files.stagedUri(id).then(setThumbnail, () => setThumbnail(undefined));
    }
  }, [files, hasThumbnail, id]);
  return (
    <RemovableFile
      file={file}
      thumbnail={thumbnail}
      disabled={disabled}
      onRemove={onRemove}
    />
  );
}

/** A queued form's `attachmentIds`. Chosen files stay on the phone until the outbox sends the form. */
export default memo(function AttachmentsField({
  value,
  onChange,
  onPicking,
  error,
  most,
}) {
  const dispatch = useDispatch();
  const {t} = useText();
  const {pickAttachment, busy, failure, clearFailure} = useFiles();
  const picking = Boolean(busy);

  async function attach(source) {
    onPicking(true);
    const file = await pickAttachment(source);
    onPicking(false);
    if (file) {
      dispatch(fileStaged(file));
      onChange([...value, file.id]);
    }
  }
  function remove(id) {
    clearFailure();
    onChange(value.filter(other => other !== id));
  }
  return (
    <Field
      label={t('attachments.title', {count: most})}
      error={failure ? describeFailure(t, failure) : error}>
      <Box gap="s">
        {value.map(id => (
          <ChosenFile
            key={id}
            id={id}
            disabled={picking}
            onRemove={() => remove(id)}
          />
        ))}
        {value.length < most && (
          <Box
            alignItems="center"
            gap="xs"
            p="m"
            borderRadius="m"
            borderWidth={2}
            borderStyle="dashed"
            borderColor="outline">
            {picking ? (
              <Spinner />
            ) : (
              <Icon name="cloud-upload-outline" color="link" />
            )}
            <Text variant="label" textAlign="center">
              {t('attachments.add')}
            </Text>
            <Text variant="caption" textAlign="center">
              {t('attachments.hint', {count: most})}
            </Text>
            <Row flexWrap="wrap" justifyContent="center" columnGap="s">
              {SOURCES.map(({source, icon}) => (
                <SmallButton
                  key={source}
                  icon={icon}
                  label={t(`attachments.source.${source}`)}
                  disabled={picking}
                  onPress={() => attach(source)}
                />
              ))}
            </Row>
          </Box>
        )}
      </Box>
    </Field>
  );
});
