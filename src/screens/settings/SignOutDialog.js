import {useDispatch, useSelector} from 'react-redux';
import Note from '../../components/cards/Note';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {callServer} from '../../redux/api/callServer';
import {selectOwnItems} from '../../redux/slices/outbox';
import {signedOut} from '../../redux/slices/session';
import {useText} from '../../translations/useText';

export default function SignOutDialog({onCancel}) {
  const dispatch = useDispatch();
  const {t} = useText();
  const unsent = useSelector(selectOwnItems).length;
  function signOut() {
    // Not awaited: offline, the phone forgets the token and the server lets it expire.
    dispatch(callServer({method: 'POST', url: '/auth/logout', data: {}}));
    dispatch(signedOut());
  }
  return (
    <ConfirmDialog
      icon="logout"
      title={t('profile.signOutTitle')}
      body={t('profile.signOutBody')}
      confirmLabel={t('profile.signOut')}
      onConfirm={signOut}
      onCancel={onCancel}>
      {unsent > 0 && (
        <Note tone="problem" text={t('profile.unsent', {count: unsent})} />
      )}
    </ConfirmDialog>
  );
}
