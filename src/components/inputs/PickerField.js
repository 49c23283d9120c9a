import {useText} from '../../translations/useText';
import {Icon, Tappable, Text} from '../basics';
import Field, {fieldBox, getFieldHint} from './Field';

/** A field that is filled from a sheet. `text` is what was picked. */
export default function PickerField({
  text,
  icon = 'chevron-down',
  onPress,
  label,
  required,
  hint,
  error,
}) {
  const {t} = useText();
  const shown = text || t('common.choose');
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <Tappable
        {...fieldBox({error})}
        aria-label={t('common.labelled', {label, value: shown})}
        accessibilityHint={getFieldHint(t, {required, error})}
        onPress={onPress}
        pl="l"
        pr="m"
        py="s"
        gap="xs">
        <Text variant="label" color={text ? 'text' : 'placeholder'} flex={1}>
          {shown}
        </Text>
        <Icon name={icon} size={22} color="muted" />
      </Tappable>
    </Field>
  );
}
