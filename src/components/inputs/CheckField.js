import {Icon, Tappable, Text} from '../basics';
import Field from './Field';

export default function CheckField({label, hint, error, value, onChange}) {
  return (
    <Field hint={hint} error={error}>
      <Tappable
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        flexDirection="row"
        alignItems="center"
        gap="m">
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={value ? 'link' : 'muted'}
        />
        <Text flex={1}>{label}</Text>
      </Tappable>
    </Field>
  );
}
