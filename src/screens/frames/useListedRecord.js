import {useRoute} from '@react-navigation/native';
import {useRecord} from '../../hooks/useRead';
import {useMarkNotificationsRead} from '../notifications/useMarkNotificationsRead';

/**
 * `useRecord` for a screen that a list opens. Until `url` loads, and offline, it
 * returns `listCopy` with the screen's `asOf` parameter.
 */
export function useListedRecord(url, listCopy) {
  const {params} = useRoute();
  const read = useRecord(url);
  useMarkNotificationsRead(read);
  return {...read, data: read.data ?? listCopy, asOf: read.asOf ?? params.asOf};
}
