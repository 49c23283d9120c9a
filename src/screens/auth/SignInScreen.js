import {signInForm} from '@sevabahi/rules/forms/accounts.js';
import {useRef} from 'react';
import {useSelector} from 'react-redux';
import Logo from '../../assets/Logo';
import {Box, Text} from '../../components/basics';
import LinkButton from '../../components/buttons/LinkButton';
import Note from '../../components/cards/Note';
import PasswordField from '../../components/inputs/PasswordField';
import ScrollBody from '../../components/layout/ScrollBody';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import SubmitButton from '../frames/SubmitButton';
import LanguageButton from '../settings/LanguageButton';
import EmployeeCodeField from './EmployeeCodeField';

export default function SignInScreen({navigation, route}) {
  const {t} = useText();
  const expired = useSelector(state => state.session.expired);
  const password = useRef();
  const form = useOnlineForm({
    url: '/auth/login',
    schema: signInForm,
    initialValues: {
      employeeCode: route.params?.employeeCode ?? '',
      password: '',
    },
    onDone: challenge => navigation.navigate('Code', challenge),
  });
  return (
    <Screen
      white
      header={
        <Box alignItems="flex-end" px="l" pt="xs">
          <LanguageButton />
        </Box>
      }>
      <ScrollBody px="xxl">
        <Box alignItems="center" gap="s" mb="l">
          <Logo size={72} />
          <Text role="heading" variant="figure">
            {t('appName')}
          </Text>
          <Text variant="lead" textAlign="center">
            {t('auth.lead')}
          </Text>
        </Box>
        {expired && <Note text={t('refusal.session_expired')} />}
        <EmployeeCodeField
          {...form.field('employeeCode')}
          enterKeyHint="next"
          onSubmitEditing={() => password.current.focus()}
        />
        <PasswordField
          {...form.field('password')}
          ref={password}
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t('auth.signIn')} />
        <LinkButton
          label={t('auth.forgot')}
          onPress={() =>
            navigation.navigate('RequestPassword', {
              employeeCode: form.values.employeeCode,
            })
          }
        />
      </ScrollBody>
    </Screen>
  );
}
