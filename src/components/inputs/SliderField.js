import Slider from '@react-native-community/slider';
import {useTheme} from '@shopify/restyle';
import {TOUCH_SIZE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Row, Text} from '../basics';
import IconButton from '../buttons/IconButton';
import Field from './Field';

const TRACK = {flex: 1, height: TOUCH_SIZE};
const BUTTON_STEP = 5;

/** A whole number from 0 to `max`, shown as `text`. The buttons serve a hand that can't drag. */
export default function SliderField({value, text, max, onChange, ...field}) {
  const {t} = useText();
  const {colors} = useTheme();
  const {label} = field;
  return (
    <Field {...field}>
      <Text variant="figure" color="link" textAlign="center">
        {text}
      </Text>
      <Row>
        <IconButton
          icon="minus-circle-outline"
          size={32}
          color="link"
          label={t('slider.less', {label})}
          disabled={value <= 0}
          onPress={() => onChange(Math.max(value - BUTTON_STEP, 0))}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          style={TRACK}
          value={value}
          maximumValue={max}
          step={1}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={colors.link}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.link}
        />
        <IconButton
          icon="plus-circle-outline"
          size={32}
          color="link"
          label={t('slider.more', {label})}
          disabled={value >= max}
          onPress={() => onChange(Math.min(value + BUTTON_STEP, max))}
        />
      </Row>
    </Field>
  );
}
