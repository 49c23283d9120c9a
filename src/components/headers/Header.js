import {useText} from '../../translations/useText';
import {Box, Row, Text} from '../basics';
import IconButton from '../buttons/IconButton';

/** A pushed screen gives `onBack`, a form gives `onClose`, and a tab gives neither. */
export default function Header({title, subtitle, onBack, onClose, actions}) {
  const {t} = useText();
  const isTab = !onBack && !onClose;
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
      <Box flex={1} alignItems={onClose ? 'center' : 'stretch'}>
        <Text
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={2}
          textAlign={onClose ? 'center' : 'left'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="subtitle" numberOfLines={1} maxWidth="100%">
            {subtitle}
          </Text>
        )}
      </Box>
      {actions || (onClose && <Box width={48} />)}
    </Row>
  );
}
