import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useTheme} from '@shopify/restyle';
import {useSelector} from 'react-redux';
import {Box} from '../components/basics';
import MainStack from './MainStack';
import SignInStack from './SignInStack';

const NO_PAGE_TITLE = {enabled: false};

export default function RootNavigator() {
  const {dark, colors} = useTheme();
  const restored = useSelector(state => state.restored);
  const employeeId = useSelector(state => state.session.employeeId);
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.link,
      background: colors.page,
      card: colors.card,
    },
  };
  return (
    <Box flex={1} bg="card">
      {restored && (
        // Keyed, so that no screen of one session is left for the next.
        <NavigationContainer
          key={employeeId}
          theme={theme}
          documentTitle={NO_PAGE_TITLE}>
          {employeeId ? <MainStack /> : <SignInStack />}
        </NavigationContainer>
      )}
    </Box>
  );
}
