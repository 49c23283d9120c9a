import {Text} from '../../components/basics';
import ScrollBody from '../../components/layout/ScrollBody';
import Screen from '../frames/Screen';
import SubmitButton from '../frames/SubmitButton';

export default function AuthStep({
  title,
  lead,
  form,
  submitLabel,
  disabled,
  children,
}) {
  return (
    <Screen
      white
      title={title}
      footer={
        <SubmitButton form={form} label={submitLabel} disabled={disabled} />
      }>
      <ScrollBody px="xl">
        <Text variant="lead" textAlign="center">
          {lead}
        </Text>
        {children}
      </ScrollBody>
    </Screen>
  );
}
