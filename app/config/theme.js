const SHARED_COLORS = {
  accent: '#9BC53D',
  positionMarker: '#1F78C8',
  stalePositionMarker: '#6E7770',
  accommodationMarker: '#9A4E16',
  routeLine: '#C8401E',
  onMarker: '#FFFFFF',
  scrim: 'rgba(10, 16, 12, 0.5)'
};

const LIGHT_COLORS = {
  background: '#F4F5F0',
  surface: '#FFFFFF',
  text: '#1D2A20',
  textSecondary: '#5A665C',
  primary: '#2C6B2F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EFD0',
  border: '#DDE1D6',
  warning: '#8A5300',
  warningContainer: '#FDF0D5',
  error: '#B3261E',
  errorContainer: '#FBE6E3',
  inverseSurface: '#1D2A20',
  onInverseSurface: '#FFFFFF',
  illustrationBackground: '#E6EFD0'
};

const DARK_COLORS = {
  background: '#101612',
  surface: '#1A221C',
  text: '#EDF2EA',
  textSecondary: '#A9B5A8',
  primary: '#A6D05A',
  onPrimary: '#12200F',
  primaryContainer: '#27361F',
  border: '#2E3A30',
  warning: '#F2C063',
  warningContainer: '#3A2C0E',
  error: '#FFB4AB',
  errorContainer: '#44201C',
  inverseSurface: '#2E3A30',
  onInverseSurface: '#EDF2EA',
  // Dark twigs and berries need a light background in both colour schemes.
  illustrationBackground: '#C5D2B0'
};

const fonts = {
  regular: 'FiraSans-Regular',
  medium: 'FiraSans-Medium',
  semiBold: 'FiraSans-SemiBold',
  italic: 'FiraSans-Italic'
};

const BASE_THEME = {
  fonts,
  typography: {
    title: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 34 },
    section: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
    row: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 }
  },
  // Pairs of colour names with a contrast of at least 4.5:1.
  tones: {
    primary: { content: 'primary', container: 'primaryContainer' },
    warning: { content: 'warning', container: 'warningContainer' },
    error: { content: 'error', container: 'errorContainer' },
    neutral: { content: 'textSecondary', container: 'background' },
    surface: { content: 'text', container: 'surface' }
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { image: 12, card: 16, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, button: 50, icon: 20, smallIcon: 16 },
  floatingShadow: { boxShadow: '0 2px 8px rgba(10, 16, 12, 0.2)' }
};

export const lightTheme = { ...BASE_THEME, statusBarStyle: 'dark', colors: { ...SHARED_COLORS, ...LIGHT_COLORS } };
export const darkTheme = { ...BASE_THEME, statusBarStyle: 'light', colors: { ...SHARED_COLORS, ...DARK_COLORS } };

export function getTheme(colorScheme) {
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}
