import {useState} from 'react';
import {useText} from '../../translations/useText';
import IconButton from '../buttons/IconButton';
import TextField from './TextField';

export default function PasswordField(props) {
  const {t} = useText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
