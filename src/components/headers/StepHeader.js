import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Box, Row, Text} from '../basics';
import ProgressBar from '../basics/ProgressBar';
import IconButton from '../buttons/IconButton';

/** The header of a stepped form. Steps count from 1. */
export default function StepHeader({step, steps, onBack}) {
  const {t} = useText();
  const label = t('common.stepOf', {step, steps});
  return (
    <Row minHeight={60} pl="xs" pr="l" gap="s">
      <IconButton
        icon="chevron-left"
        size={30}
        label={t('common.back')}
        onPress={onBack}
      />
      <ProgressBar flex={1} label={label} share={step / steps} />
      <Text
        variant="label"
        color="muted"
        ml="xs"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

export function StepTitle({title, lead}) {
  return (
    <Box gap="xs">
      <Text role="heading" variant="headline" textAlign="center">
        {title}
      </Text>
      {lead && (
        <Text variant="lead" textAlign="center">
          {lead}
        </Text>
      )}
    </Box>
  );
}
