import {Box, Row} from '../../components/basics';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import SmallButton from '../../components/buttons/SmallButton';
import {FailureNote} from '../../components/cards/Note';
import {useFiles} from '../../hooks/useFiles';
import {useText} from '../../translations/useText';

const ICONS = {open: 'file-pdf-box', share: 'share-variant-outline'};

function useDocumentButtons({url, name}) {
  const {t} = useText();
  const files = useFiles();
  return {
    failure: files.failure,
    buttons: Object.entries(ICONS).map(([verb, icon]) => ({
      icon,
      label: t(`documents.${verb}`),
      busy: files.busy === verb,
      disabled: Boolean(files.busy),
      onPress: () => files[verb](url, `${name}.pdf`),
    })),
  };
}

/** Opens or shares the PDF at `url`. `name`, without ".pdf", names the file. */
export default function DocumentActions({url, name}) {
  const {buttons, failure} = useDocumentButtons({url, name});
  return (
    <Box gap="s">
      <FailureNote failure={failure} />
      <ButtonRow>
        {buttons.map(button => (
          <Button key={button.icon} kind="secondary" {...button} />
        ))}
      </ButtonRow>
    </Box>
  );
}

/** DocumentActions as small buttons above a list, after `children`. */
export function DocumentToolbar({url, name, children}) {
  const {buttons, failure} = useDocumentButtons({url, name});
  return (
    <>
      <Row flexWrap="wrap" columnGap="s">
        <Row flexGrow={1} maxWidth="100%">
          {children}
        </Row>
        {buttons.map(button => (
          <SmallButton key={button.icon} {...button} />
        ))}
      </Row>
      <FailureNote failure={failure} />
    </>
  );
}
