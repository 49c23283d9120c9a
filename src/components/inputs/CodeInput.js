import {CODE_DIGITS} from '@sevabahi/rules/accounts.js';
import {CodeField} from 'react-native-confirmation-code-field';
import {Box, Text} from '../basics';
import Field, {fieldBox} from './Field';

const SPREAD = {gap: 8};
// The cells show the digits; the input over them only takes the typing.
const UNSEEN = {color: 'transparent'};

export default function CodeInput({
  label,
  value,
  error,
  onChange,
  onSubmitEditing,
}) {
  return (
    <Field label={label} error={error}>
      <CodeField
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmitEditing}
        cellCount={CODE_DIGITS}
        rootStyle={SPREAD}
        textInputStyle={UNSEEN}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        renderCell={({index, symbol, isFocused}) => (
          <Box
            key={index}
            aria-hidden
            {...fieldBox({error, focused: isFocused})}
            flex={1}
            minHeight={52}
            justifyContent="center"
            borderWidth={isFocused ? 2 : 1}>
            <Text variant="heading">{symbol}</Text>
          </Box>
        )}
      />
    </Field>
  );
}
