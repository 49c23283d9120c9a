import {Box} from '../../components/basics';
import Spinner from '../../components/basics/Spinner';
import IconDisc from '../../components/cards/IconDisc';
import Note from '../../components/cards/Note';
import {StepTitle} from '../../components/headers/StepHeader';
import ScrollBody from '../../components/layout/ScrollBody';
import Progress from './Progress';

export const Emblem = props => (
  <Box alignItems="center">
    <IconDisc size={72} {...props} />
  </Box>
);

/** A screen's body while the server works. `share` is from 0 to 1, or undefined if unknown. */
export default function JobProgress({icon, title, label, share, note}) {
  return (
    <ScrollBody px="xl" justifyContent="center">
      <Emblem icon={icon} />
      <StepTitle title={title} />
      {share === undefined ? (
        <Spinner size="large" />
      ) : (
        <Progress label={label} share={share} />
      )}
      {note && <Note text={note} />}
    </ScrollBody>
  );
}
