import {useDispatch} from 'react-redux';
import {useOnRecordViewed} from '../../hooks/useOnRecordViewed';
import {callServer} from '../../redux/api/callServer';
import {recordsChanged} from '../../redux/slices/connection';

/** Marks the notifications about the record of `read` as read, however the user reached it. */
export function useMarkNotificationsRead(read) {
  const dispatch = useDispatch();
  useOnRecordViewed(read, async ({id}) => {
    const {data} = await dispatch(
      callServer({
        method: 'POST',
        url: '/notifications/read',
        data: {targetId: id},
        background: true,
      }),
    );
    if (data?.marked > 0) {
      dispatch(recordsChanged());
    }
  });
}
