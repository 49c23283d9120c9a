import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';

const changesFrom = (initial, values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(
        ([name, value]) =>
          JSON.stringify(value) !== JSON.stringify(initial[name]),
      )
      .map(([name, value]) => [
        name,
        value?.constructor === Object
          ? changesFrom(initial[name], value)
          : value,
      ]),
  );

/**
 * A form that adds a record to the list at `url`, or edits the one with this `id`.
 * An edit sends only what was changed, so it never undoes someone else's.
 */
export function useRecordForm({
  url,
  id,
  schema,
  editSchema,
  savedMessage,
  onAdded,
  ...options
}) {
  const navigation = useNavigation();
  const confirm = useToast();
  const [request] = useState(() =>
    id
      ? {
          url: `${url}/${id}`,
          method: 'PATCH',
          schema: editSchema.transform(values =>
            changesFrom(options.initialValues, values),
          ),
        }
      : {url, schema},
  );
  return useOnlineForm({
    ...options,
    ...request,
    onDone(record) {
      confirm(savedMessage);
      if (onAdded && !id) {
        onAdded(record);
      } else {
        navigation.goBack();
      }
    },
  });
}
