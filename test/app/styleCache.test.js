import {ThemeProvider} from '@shopify/restyle';
import {render, screen} from '@testing-library/react-native';
import {Box} from '../../src/components/basics';
import {buildTheme} from '../../src/constants/theme';

const LIGHT_THEME = buildTheme({dark: false, language: 'en'});
const DARK_THEME = buildTheme({dark: true, language: 'en'});

const Boxes = ({theme}) => (
  <ThemeProvider theme={theme}>
    <Box testID="first" bg="card" p="m" />
    <Box testID="same" bg="card" p="m" />
    <Box testID="different" bg="card" p="l" />
  </ThemeProvider>
);

const getStyle = testId => screen.getByTestId(testId).props.style[0];

beforeEach(() => {
  render(<Boxes theme={LIGHT_THEME} />);
});

test('boxes with equal props share one style object', () => {
  expect(getStyle('same')).toBe(getStyle('first'));
});

test('a box with different props has its own style', () => {
  expect(getStyle('different').padding).toBe(LIGHT_THEME.spacing.l);
});

test('a cached style is not reused in another theme', () => {
  screen.rerender(<Boxes theme={DARK_THEME} />);
  expect(getStyle('first').backgroundColor).toBe(DARK_THEME.colors.card);
});
