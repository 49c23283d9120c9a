import {createTheme} from '@shopify/restyle';

// The same in both themes: bright fills, and the two inks that go on them.
const FILLS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  ink: '#2E2929',
  primary: '#006EC2',
  band: '#003149',
  scrim: 'rgba(0, 0, 0, 0.5)',
  amber: '#F59E0B',
  emerald: '#10B981',
  red: '#D50A0A',
  coral: '#F87168',
  violet: '#8655F6',
  sky: '#60A5FA',
  slate: '#6B7280',
  yellow: '#F5CD47',
  mist: '#E3E3ED',
  orchid: '#E75AE0',
  lavender: '#9786EE',
  azure: '#4894FF',
  jade: '#2EA875',
  ochre: '#D78000',
  rose: '#F2638F',
};

const LIGHT = {
  page: '#F1F2F3',
  card: '#FFFFFF',
  hairline: '#E3E3ED',
  outline: '#8B8D97',
  text: '#2E2929',
  muted: '#5E5E5E',
  placeholder: '#666872',
  link: '#006EC2',
  linkTint: '#EBF3FA',
  error: '#CC2121',
  errorTint: '#FEE2E2',
  success: '#087F3E',
  successTint: '#E0FFEE',
};

const DARK = {
  page: '#040B11',
  card: '#0D1B2A',
  hairline: '#35383F',
  outline: '#606672',
  text: '#EBEBF0',
  muted: '#A4A4AD',
  placeholder: '#A4A4AD',
  link: '#579DFF',
  linkTint: '#0A2C48',
  error: '#F87168',
  errorTint: '#2E2733',
  success: '#0CC25F',
  successTint: '#0D2F30',
};

const PALE_FILLS = ['amber', 'emerald', 'coral', 'sky', 'yellow', 'mist'];

/** The colour that reads on a bright fill. */
export const inkOn = fill => (PALE_FILLS.includes(fill) ? 'ink' : 'white');

export const TOUCH_SIZE = 48;

export const MAX_FONT_SCALE = 2;
/** For headers and bars. They do not scroll, so at full scale they would fill a small screen. */
export const MAX_PINNED_FONT_SCALE = 1.3;
// Large text grows less than body text, as on Android 14, so that a word still fits on a line.
const MAX_FONT_SIZE_INCREASE = 14;

// Poppins' Devanagari vowel marks span 1.49 em, and phones clip what a line box does not hold.
const DEVANAGARI_LINE_HEIGHT_EM = 1.55;

function textVariants(language) {
  const isDevanagari = language === 'hi';
  const face = (fontFamily, fontSize, lineHeight, color = 'text') => ({
    fontFamily,
    fontSize,
    lineHeight: isDevanagari
      ? Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_EM)
      : lineHeight,
    color,
  });
  // Nunito has no Devanagari.
  const [soft, softBold] = isDevanagari
    ? ['Poppins-Regular', 'Poppins-Medium']
    : ['Nunito-Regular', 'Nunito-SemiBold'];
  return {
    defaults: face('Poppins-Regular', 14, 20),
    figure: face('Poppins-SemiBold', 28, 38),
    headline: face('Poppins-SemiBold', 24, 34),
    title: face('Poppins-SemiBold', 20, 28),
    heading: face('Poppins-SemiBold', 18, 26),
    cardTitle: face('Poppins-SemiBold', 16, 24),
    row: face('Poppins-Medium', 16, 24),
    lead: face(soft, 16, 24, 'muted'),
    label: face('Poppins-Medium', 14, 20),
    strong: face('Poppins-SemiBold', 14, 20),
    subtitle: face(soft, 14, 20, 'muted'),
    value: face(softBold, 14, 20),
    caption: face('Poppins-Regular', 12, 18, 'muted'),
    chip: face('Poppins-Medium', 12, 18),
    activeTab: face('Poppins-SemiBold', 12, 18, 'link'),
  };
}

const BASE_VARIANTS = textVariants('en');

export const getMaxFontScale = (variant = 'defaults') =>
  Math.min(
    MAX_FONT_SCALE,
    1 + MAX_FONT_SIZE_INCREASE / BASE_VARIANTS[variant].fontSize,
  );

export const buildTheme = ({dark, language}) =>
  createTheme({
    dark,
    colors: {...FILLS, ...(dark ? DARK : LIGHT)},
    spacing: {none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, bleed: -16},
    borderRadii: {s: 8, m: 12, l: 16, sheet: 24, round: 999},
    textVariants: textVariants(language),
  });
