import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box} from '../../components/basics';
import Header from '../../components/headers/Header';
import SyncBar from '../../components/headers/SyncBar';
import Footer from '../../components/layout/Footer';
import Bell from './Bell';
import {SyncContext} from './SyncContext';

const FILL = {flex: 1};

/**
 * The frame of every screen: safe areas, keyboard, header, sync bar and footer.
 * As a tab it has the bell; pushed, it has Back. `asOf` is when its data was read,
 * `top` is pinned under the header, and `header` replaces the usual one.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  header,
  top,
  asOf,
  footer,
  white = false,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const sync = useContext(SyncContext);
  // The tab bar pads itself.
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={FILL}>
      <Box
        flex={1}
        bg="card"
        style={{
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}>
        {header ?? (
          <Header
            title={title}
            subtitle={subtitle}
            onBack={isTab ? undefined : navigation.goBack}
            actions={
              <>
                {actions}
                {isTab && <Bell />}
              </>
            }
          />
        )}
        <SyncBar {...sync} asOf={asOf} />
        {top}
        <Box flex={1}>
          <Box flex={1} bg={white ? 'card' : 'page'}>
            {children}
          </Box>
          {footer ? <Footer>{footer}</Footer> : null}
        </Box>
      </Box>
    </KeyboardAvoidingView>
  );
}
