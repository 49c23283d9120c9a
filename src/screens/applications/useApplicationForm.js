import {useRoute} from '@react-navigation/native';
import {useQueuedForm} from '../../hooks/useQueuedForm';
import {useText} from '../../translations/useText';

/**
 * The form of any kind of application. When the screen has an `application`
 * parameter, a returned one, the form opens filled in and resubmits it.
 */
export function useApplicationForm({url, schema, emptyValues}) {
  const {t} = useText();
  const returned = useRoute().params?.application;
  const form = useQueuedForm({
    url: returned ? `/applications/${returned.id}/resubmit` : url,
    schema,
    initialValues: Object.fromEntries(
      Object.entries(emptyValues).map(([name, empty]) => [
        name,
        returned?.[name] ?? empty,
      ]),
    ),
    sentMessage: t('application.sent'),
  });
  return {form, returned};
}
