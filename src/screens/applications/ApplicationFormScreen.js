import {useRoute} from '@react-navigation/native';
import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';

/** The FormScreen for `useApplicationForm`. For a returned `application` parameter it shows the officer's remark. */
export default function ApplicationFormScreen({children, ...screen}) {
  const {t} = useText();
  const returned = useRoute().params?.application;
  return (
    <FormScreen
      {...screen}
      submitLabel={t(returned ? 'application.resubmit' : 'common.submit')}>
      {returned && (
        <Note
          title={t('application.returnedWith')}
          text={returned.history.at(-1).remark}
        />
      )}
      {children}
    </FormScreen>
  );
}
