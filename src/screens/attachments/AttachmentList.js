import {Box, Icon, Tappable} from '../../components/basics';
import ProgressBar from '../../components/basics/ProgressBar';
import DetailCard from '../../components/cards/DetailCard';
import {FailureNote} from '../../components/cards/Note';
import {useFiles} from '../../hooks/useFiles';
import {useText} from '../../translations/useText';
import FileRow from './FileRow';
import {useAttachment} from './useAttachment';

function Attachment({id}) {
  const {t} = useText();
  const {file, loading} = useAttachment(id);
  const {open, busy, progress, failure} = useFiles();
  return (
    <Box gap="s">
      <Tappable
        aria-label={t('attachments.open', {name: file.name})}
        justifyContent="center"
        disabled={loading || Boolean(busy)}
        onPress={() => open(`/attachments/${id}`, file.name)}>
        <FileRow file={file}>
          <Icon name="open-in-new" size={20} color="link" />
        </FileRow>
      </Tappable>
      {busy && (
        <ProgressBar label={t('attachments.downloading')} share={progress} />
      )}
      <FailureNote failure={failure} />
    </Box>
  );
}

/** A card of the files that a record carries. Without any it draws nothing. */
export default function AttachmentList({ids}) {
  const {t} = useText();
  return ids?.length > 0 ? (
    <DetailCard title={t('attachments.title', {count: ids.length})}>
      {ids.map(id => (
        <Attachment key={id} id={id} />
      ))}
    </DetailCard>
  ) : null;
}
