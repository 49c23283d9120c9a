import {isInService} from '@sevabahi/rules/applications.js';
import Note from '../../components/cards/Note';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';

/** Explains the missing Apply buttons to a suspended or retired employee. */
export default function NotInServiceNote() {
  const {t} = useText();
  const me = useMe();
  return isInService(me) ? null : (
    <Note text={t(`application.notInService.${me.status}`)} />
  );
}
