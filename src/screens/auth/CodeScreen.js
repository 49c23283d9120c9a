import {codeForm} from '@sevabahi/rules/forms/accounts.js';
import {useDispatch} from 'react-redux';
import CodeInput from '../../components/inputs/CodeInput';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {signedIn} from '../../redux/slices/session';
import {useText} from '../../translations/useText';
import AuthStep from './AuthStep';
import ResendCode from './ResendCode';

export default function CodeScreen({route}) {
  const {challengeId, mobileEnding} = route.params;
  const dispatch = useDispatch();
  const {t} = useText();
  const form = useOnlineForm({
    url: '/auth/otp',
    schema: codeForm,
    initialValues: {challengeId, code: ''},
    onDone: session => dispatch(signedIn(session)),
  });
  return (
    <AuthStep
      title={t('auth.codeTitle')}
      lead={t('auth.codeSent', {ending: mobileEnding})}
      form={form}
      submitLabel={t('auth.verify')}
      disabled={!form.valid}>
      <CodeInput
        {...form.field('code')}
        label={t('auth.code')}
        onSubmitEditing={form.submit}
      />
      <ResendCode challengeId={challengeId} />
    </AuthStep>
  );
}
