import {useTheme} from '@shopify/restyle';
import {useEffect, useRef} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Row, Text} from '../basics';
import IconButton from '../buttons/IconButton';

const TITLE_HEIGHT = 66;
const MOST_OF_SCREEN = 0.9;

function OpenSheet({onClose, title, contentHeight, children}) {
  const sheet = useRef();
  const {t} = useText();
  const {colors, borderRadii} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current.open();
  }, []);
  return (
    <RBSheet
      ref={sheet}
      height={Math.min(
        (TITLE_HEIGHT + contentHeight) * Math.max(fontScale, 1) + bottom,
        height * MOST_OF_SCREEN,
      )}
      openDuration={180}
      closeDuration={120}
      closeOnPressBack
      onClose={onClose}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{
        behavior: 'padding',
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset: -bottom,
        onAccessibilityEscape: onClose,
      }}
      customStyles={{
        wrapper: {backgroundColor: colors.scrim, paddingTop: top},
        container: {
          flexShrink: 1,
          backgroundColor: colors.card,
          borderTopLeftRadius: borderRadii.sheet,
          borderTopRightRadius: borderRadii.sheet,
          paddingBottom: bottom,
        },
      }}>
      <Row pl="xl" pr="m" py="s" borderBottomWidth={1} borderColor="hairline">
        <Text
          role="heading"
          variant="title"
          flex={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {children}
    </RBSheet>
  );
}

/** A bottom sheet as tall as its `contentHeight`, up to most of the screen. */
export default function Sheet({open, ...props}) {
  return open ? <OpenSheet {...props} /> : null;
}
