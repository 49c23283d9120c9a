import {Box} from '../../components/basics';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import {FailureNote} from '../../components/cards/Note';
import {useFiles} from '../../hooks/useFiles';
import {useText} from '../../translations/useText';

const ICONS = {open: 'file-pdf-box', share: 'share-variant-outline'};

/** Opens or shares the PDF at `url`. `name`, without ".pdf", names the file. */
export default function DocumentActions({url, name}) {
  const {t} = useText();
  const files = useFiles();
  const button = verb => (
    <Button
      kind="secondary"
      icon={ICONS[verb]}
      label={t(`documents.${verb}`)}
      busy={files.busy === verb}
      disabled={Boolean(files.busy)}
      onPress={() => files[verb](url, `${name}.pdf`)}
    />
  );
  return (
    <Box gap="s">
      <FailureNote failure={files.failure} />
      <ButtonRow>
        {button('open')}
        {button('share')}
      </ButtonRow>
    </Box>
  );
}
