import {Image} from 'react-native';
import {Box, Row, Text} from '../../components/basics';
import {useIsTextLarge} from '../../components/basics/useIsTextLarge';
import IconDisc from '../../components/cards/IconDisc';
import {useText} from '../../translations/useText';

const THUMBNAIL = {width: 48, height: 48, borderRadius: 8};

function describeSize(t, sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024
    ? t('attachments.kilobytes', {size: kilobytes})
    : t('attachments.megabytes', {size: (kilobytes / 1024).toFixed(1)});
}

export const isPicture = file => Boolean(file.mime?.startsWith('image/'));

const FilePreview = ({file, thumbnail}) =>
  thumbnail ? (
    <Image
      aria-hidden
      source={{uri: thumbnail}}
      resizeMethod="resize"
      style={THUMBNAIL}
    />
  ) : (
    <IconDisc
      size={THUMBNAIL.width}
      icon={isPicture(file) ? 'image-outline' : 'file-document-outline'}
    />
  );

/** A file's picture or icon, its name and its size. `children` end the row. */
export default function FileRow({file, thumbnail, children}) {
  const {t} = useText();
  const isTextLarge = useIsTextLarge();
  return (
    <Row gap="m">
      {!isTextLarge && <FilePreview file={file} thumbnail={thumbnail} />}
      <Box flex={1}>
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        {file.sizeBytes > 0 && (
          <Text variant="caption">{describeSize(t, file.sizeBytes)}</Text>
        )}
      </Box>
      {children}
    </Row>
  );
}
