import {useTheme} from '@shopify/restyle';
import {memo, useState} from 'react';
import {TextInput} from 'react-native';
import {MAX_FONT_SCALE, TOUCH_SIZE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Box} from '../basics';
import Field, {fieldBox, getFieldHint} from './Field';

const AREA_HEIGHT = 112;

/** `before` and `after` sit inside the box. Other props go to the TextInput. */
export default memo(function TextField({
  label,
  required,
  hint,
  error,
  value,
  onChange,
  onBlur,
  before,
  after,
  ...input
}) {
  const {t} = useText();
  const {colors, spacing, textVariants} = useTheme();
  const [focused, setFocused] = useState(false);
  const {fontFamily, fontSize} = textVariants.label;
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <Box {...fieldBox({error, focused})}>
        {before}
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={Boolean(error)}
          accessibilityHint={getFieldHint(t, {required, error})}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS scrolls the page to the caret only if a multiline input does not scroll itself.
          scrollEnabled={!input.multiline}
          placeholderTextColor={colors.placeholder}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: input.multiline ? AREA_HEIGHT : TOUCH_SIZE,
            paddingLeft: before ? spacing.s : spacing.l,
            paddingRight: after ? 0 : spacing.l,
            paddingVertical: spacing.m,
            verticalAlign: input.multiline ? 'top' : 'middle',
            color: colors.text,
            fontFamily,
            fontSize,
            // The box around it shows the focus.
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          {...input}
        />
        {after}
      </Box>
    </Field>
  );
});
