import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {callServer} from '../redux/api/callServer';
import {recordsChanged} from '../redux/slices/connection';
import {newId} from '../utils/newId';
import {useForm} from './useForm';

/**
 * A form that needs a connection. A POST carries one id however often it is
 * retried. `onDone(answer, body)` runs once the server has accepted it.
 */
export function useOnlineForm({url, method = 'POST', onDone, ...options}) {
  const dispatch = useDispatch();
  const [id] = useState(newId);
  // A ref, because `onDone` navigates before the next render.
  const saved = useRef(false);
  const form = useForm({
    ...options,
    async onSubmit(body) {
      const {data, error} = await dispatch(
        callServer({
          url,
          method,
          data: method === 'POST' ? {...body, id} : body,
        }),
      );
      saved.current = !error;
      if (!error) {
        dispatch(recordsChanged());
        onDone(data, body);
      }
      return error;
    },
  });
  return {...form, isSaved: () => saved.current};
}
