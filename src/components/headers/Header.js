import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Box, Row, Text} from '../basics';
import IconButton from '../buttons/IconButton';

/** A pushed screen gives `onBack`, a form gives `onClose`, and a tab gives neither. */
export default function Header({title, subtitle, onBack, onClose, actions}) {
  const {t} = useText();
  const isTab = !onBack && !onClose;
  const textAlign = onClose ? 'center' : 'left';
  return (
    <Row
      bg="card"
      minHeight={60}
      py="xs"
      pl={isTab ? 'l' : 'xs'}
      pr="xs"
      gap="xs">
      {onBack && (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      )}
      <Box flex={1}>
        <Text
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          textAlign={textAlign}>
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="subtitle"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            textAlign={textAlign}>
            {subtitle}
          </Text>
        )}
      </Box>
      {actions || (onClose && <Box width={48} />)}
    </Row>
  );
}
