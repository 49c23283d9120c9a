import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useToast} from '../providers/ToastProvider';
import {submitItem} from '../redux/api/submitItem';
import {itemSaved, selectOwnItem} from '../redux/slices/outbox';
import {newId} from '../utils/newId';
import {useForm} from './useForm';

const WAITING_FOR = {
  connection: 'outbox.queued',
  server: 'outbox.queuedForServer',
  signIn: 'outbox.queuedForSignIn',
};

/**
 * An employee's form. It is a draft in the outbox while it is typed, and is sent
 * from there: at once, or when the connection returns. `draftId`, by default the
 * screen's parameter, reopens a draft. Once the form is sent or safely waiting it
 * shows a toast and closes, unless `onDone` is given. It closes to the `nextScreen`
 * parameter if there is one, and otherwise to the previous screen.
 */
export function useQueuedForm({url, sentMessage, onDone, ...options}) {
  const store = useStore();
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useToast();
  const {t} = useTranslation();
  const {draftId, nextScreen, ...params} = route.params ?? {};
  const [draft] = useState(
    () =>
      selectOwnItem(store.getState(), options.draftId ?? draftId) ?? {
        id: newId(),
        ownerId: store.getState().session.employeeId,
      },
  );
  const {id, ownerId} = draft;
  const handedOver = useRef(false);
  const itemOf = values => ({
    id,
    ownerId,
    form: route.name,
    params,
    url,
    values,
    savedAt: Date.now(),
  });

  function closeForm(waitingFor) {
    confirm(waitingFor ? t(WAITING_FOR[waitingFor]) : sentMessage);
    if (!store.getState().session.token || !navigation.isFocused()) {
      return;
    }
    if (nextScreen) {
      navigation.replace(nextScreen);
    } else {
      navigation.goBack();
    }
  }

  const form = useForm({
    schema: options.schema,
    initialValues: {...options.initialValues, ...draft.values},
    initialFailure: draft.refusal,
    async onSubmit(body, values) {
      const {failure, waitingFor} = await store.dispatch(
        submitItem({...itemOf(values), body}),
      );
      if (!failure) {
        handedOver.current = true;
        (onDone ?? closeForm)(waitingFor);
      }
      return failure;
    },
  });

  const saveDraft = useEffectEvent(values => {
    const item = selectOwnItem(store.getState(), id);
    const changed = item
      ? JSON.stringify(item.values) !== JSON.stringify(values)
      : form.dirty;
    if (changed && item?.status !== 'waiting' && !handedOver.current) {
      store.dispatch(itemSaved({...itemOf(values), status: 'draft'}));
    }
  });
  useEffect(() => saveDraft(form.values), [form.values]);

  // The form waits for a file that is still being copied, rather than go without it.
  const [picking, onPicking] = useState(false);
  // An upload can take minutes, and a change made meanwhile would not be sent.
  const unlessSending = change => (form.busy ? () => {} : change);
  function field(name) {
    const props = form.field(name);
    return {
      ...props,
      onChange: unlessSending(props.onChange),
      ...(name === 'attachmentIds' && {onPicking}),
    };
  }
  return {
    ...form,
    field,
    setValues: unlessSending(form.setValues),
    busy: form.busy || picking,
    draftId: id,
  };
}
