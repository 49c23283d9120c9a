import {useText} from '../../translations/useText';
import {Box, Icon} from '../basics';
import IconButton from '../buttons/IconButton';
import TextField from './TextField';

export default function SearchField({label, value, onChange}) {
  const {t} = useText();
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      maxLength={100}
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <Box pl="m">
          <Icon name="magnify" color="muted" />
        </Box>
      }
      after={
        value ? (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
