import { createTheme, type CreateThemeOptions, type ThemeMode } from '@rneui/themed'
import type { TextStyle } from 'react-native'

const lightColors = {
  background: '#E6E3EA',
  cardBackground: '#FFFFFF',
  mutedBackground: '#F3F1F6',
  raisedBackground: '#FFFFFF',
  divider: '#D9DAE6',
  skeleton: '#BFB9CF',
  textPrimary: '#1C2330',
  textSecondary: '#525B6E',
  primary: '#763C96',
  primaryContainer: '#EADDF2',
  buttonBackground: '#384565',
  buttonText: '#FFFFFF',
  inverseBackground: '#262336',
  inverseText: '#F1EFF6',
  inversePrimary: '#DDB9F3',
  switchTrackOn: '#763C96',
  switchTrackOff: '#8F95AB',
  leaningLeft: '#1F86B5',
  leaningCentre: '#858CA3',
  leaningRight: '#C4722A',
  leaningUnrated: '#4F4A66',
  leaningLeftText: '#0F6188',
  leaningCentreText: '#525B6E',
  leaningRightText: '#8A4A10',
  leaningLeftContainer: '#DBECF3',
  leaningCentreContainer: '#EBECF0',
  leaningRightContainer: '#F6E8DD',
  warning: '#7A4B00',
  warningContainer: '#FBEBC8',
  error: '#B3202E',
  errorContainer: '#FBE3E5',
  scrim: 'rgba(12, 10, 20, 0.55)',
  shadow: 'rgba(28, 35, 48, 0.16)',
  imageScrim: '#0C0A14',
  onImage: '#FFFFFF',
}

type Palette = typeof lightColors

const darkColors: Palette = {
  background: '#13121A',
  cardBackground: '#201E2A',
  mutedBackground: '#2B2937',
  raisedBackground: '#46425A',
  divider: '#343244',
  skeleton: '#46425A',
  textPrimary: '#F1EFF6',
  textSecondary: '#A9ADBF',
  primary: '#CFA4EA',
  primaryContainer: '#3A2C4A',
  buttonBackground: '#D9DDF0',
  buttonText: '#13121A',
  inverseBackground: '#E9E6F2',
  inverseText: '#1C2330',
  inversePrimary: '#763C96',
  switchTrackOn: '#A56BCB',
  switchTrackOff: '#6B6A80',
  leaningLeft: '#4FB0DE',
  leaningCentre: '#8F95AB',
  leaningRight: '#E39A55',
  leaningUnrated: '#6E688A',
  leaningLeftText: '#7CC6EA',
  leaningCentreText: '#B4B9CB',
  leaningRightText: '#EDB37C',
  leaningLeftContainer: '#283547',
  leaningCentreContainer: '#32313F',
  leaningRightContainer: '#3F3231',
  warning: '#F2C56B',
  warningContainer: '#3A2E14',
  error: '#FF8F98',
  errorContainer: '#40212A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  imageScrim: '#0C0A14',
  onImage: '#FFFFFF',
}

/** Decorative colours that are the same in both modes. */
const artwork = {
  headerGradient: { teal: '#5AD0C7', pink: '#E89CC5', violet: '#9C8CE8' },
  categoryGradients: {
    agenda: ['#9A5FBF', '#56307D'],
    politics: ['#66759F', '#323D5E'],
    economy: ['#3E9488', '#1F5257'],
    world: ['#5B86CF', '#2D4788'],
    technology: ['#7B72DE', '#3D3789'],
    sports: ['#5CA36A', '#27613F'],
    health: ['#D8738C', '#8C3557'],
    science: ['#4A9FB5', '#27506F'],
    culture: ['#C56FAE', '#743569'],
  },
} as const

// Each weight is its own family: a fontWeight beside it selects the system font on Android.
const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
}

const typography = {
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 33, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  sectionLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
const radii = { thumbnail: 12, card: 18, sheet: 22, pill: 999 }
const sizes = { touchTarget: 44, button: 52, tabBar: 58, thumbnail: 76 }

export type ColorName = keyof Palette
export type TextVariant = keyof typeof typography

declare module '@rneui/themed' {
  export interface Colors extends Palette {}

  export interface ThemeSpacing {
    xxl: number
  }

  export interface Theme {
    artwork: typeof artwork
    typography: typeof typography
    radii: typeof radii
    sizes: typeof sizes
  }
}

const tokens = { lightColors, darkColors, artwork, typography, spacing, radii, sizes }

export const themes: Record<ThemeMode, CreateThemeOptions> = {
  light: createTheme({ ...tokens, mode: 'light' }),
  dark: createTheme({ ...tokens, mode: 'dark' }),
}
