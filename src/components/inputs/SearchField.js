import {useEffect, useEffectEvent, useState} from 'react';
import {useText} from '../../translations/useText';
import {Box, Icon} from '../basics';
import IconButton from '../buttons/IconButton';
import TextField from './TextField';

const DEBOUNCE_MS = 300;

/** Debounces `onChange`, so that a keystroke renders this field and not the list around it. */
export default function SearchField({label, value, onChange}) {
  const {t} = useText();
  const [pendingText, setPendingText] = useState(null);
  const text = pendingText ?? value;

  function commitText(newText) {
    setPendingText(null);
    onChange(newText);
  }
  const commitPendingText = useEffectEvent(() => commitText(pendingText));
  useEffect(() => {
    if (pendingText !== null) {
      const timer = setTimeout(() => commitPendingText(), DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [pendingText]);

  return (
    <TextField
      aria-label={label}
      placeholder={label}
      value={text}
      onChange={setPendingText}
      maxLength={100}
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <Box pl="m">
          <Icon name="magnify" color="muted" />
        </Box>
      }
      after={
        text ? (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => commitText('')}
          />
        ) : null
      }
    />
  );
}
