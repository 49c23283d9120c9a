import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useToast} from '../providers/ToastProvider';
import {sendOutbox} from '../redux/api/sendOutbox';
import {itemSaved, selectOwnItem} from '../redux/slices/outbox';
import {newId} from '../utils/newId';
import {useForm} from './useForm';

/**
 * An employee's form. It is a draft in the outbox while it is typed, and is sent
 * from there: at once, or when the connection returns. The screen's `draftId`
 * parameter reopens a draft.
 */
export function useQueuedForm({url, schema, initialValues, sentMessage}) {
  const store = useStore();
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useToast();
  const {t} = useTranslation();
  const {draftId, ...params} = route.params ?? {};
  const [draft] = useState(
    () =>
      selectOwnItem(store.getState(), draftId) ?? {
        id: newId(),
        ownerId: store.getState().session.employeeId,
      },
  );
  const {id, ownerId} = draft;
  const savedItem = () =>
    store.getState().outbox.items.find(item => item.id === id);
  const save = fields =>
    store.dispatch(
      itemSaved({
        id,
        ownerId,
        form: route.name,
        params,
        url,
        savedAt: Date.now(),
        ...fields,
      }),
    );

  const form = useForm({
    schema,
    initialValues: {...initialValues, ...draft.values},
    initialFailure: draft.refusal,
    async onSubmit(body, values) {
      save({status: 'waiting', values, body});
      await store.dispatch(sendOutbox());
      const item = savedItem();
      if (item?.refusal) {
        return item.refusal;
      }
      confirm(item ? t('outbox.queued') : sentMessage);
      if (store.getState().session.token && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  const saveDraft = useEffectEvent(values => {
    const item = savedItem();
    const changed = item
      ? JSON.stringify(item.values) !== JSON.stringify(values)
      : form.dirty;
    if (changed && item?.status !== 'waiting') {
      save({status: 'draft', values});
    }
  });
  useEffect(() => saveDraft(form.values), [form.values]);

  return {...form, draftId: id};
}
