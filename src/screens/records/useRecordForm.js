import {useState} from 'react';
import {useSavingForm} from '../../hooks/useSavingForm';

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
  onAdded,
  ...options
}) {
  const [request] = useState(() =>
    id
      ? {
          url: `${url}/${id}`,
          method: 'PATCH',
          schema: editSchema.transform(values =>
            changesFrom(options.initialValues, values),
          ),
        }
      : {url, schema, onSaved: onAdded},
  );
  return useSavingForm({...options, ...request});
}
