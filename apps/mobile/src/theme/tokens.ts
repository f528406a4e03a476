export const lightColors = {
  background: '#f5f5f5',
  surface: '#ffffff',
  surfaceFill: '#f0f0f0',
  backgroundFill: '#e6e6e6',
  selectedFill: '#ffffff',
  skeletonFill: 'rgba(0, 0, 0, 0.08)',
  separator: 'rgba(0, 0, 0, 0.07)',
  border: 'rgba(0, 0, 0, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  text: '#262626',
  textSecondary: '#666666',
  textDisabled: '#a3a3a3',
  textInverse: '#ffffff',
  textInverseSecondary: '#bdbdbd',
  inverseFill: '#262626',
  assistant: '#6d28d9',
  whatsapp: '#047857',
  web: '#0369a1',
  unread: '#2563eb',
  warning: '#a14a07',
  error: '#c81e1e',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0c0c0c',
  surface: '#171717',
  surfaceFill: '#242424',
  backgroundFill: '#242424',
  selectedFill: '#404040',
  skeletonFill: 'rgba(255, 255, 255, 0.11)',
  separator: 'rgba(255, 255, 255, 0.07)',
  border: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#f5f5f5',
  textSecondary: '#a3a3a3',
  textDisabled: '#595959',
  textInverse: '#171717',
  textInverseSecondary: '#595959',
  inverseFill: '#e5e5e5',
  assistant: '#b49cfb',
  whatsapp: '#34d399',
  web: '#38bdf8',
  unread: '#60a5fa',
  warning: '#fbbf24',
  error: '#f87171',
}

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
}

export const italicFontFamilies = {
  regular: 'Geist_400Regular_Italic',
  semibold: 'Geist_600SemiBold_Italic',
}

export const typography = {
  screenTitle: {
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
    fontFamily: fontFamilies.semibold,
  },
  sheetTitle: {
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
    fontFamily: fontFamilies.semibold,
  },
  rowTitle: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const radius = { tag: 6, control: 10, field: 12, group: 16, surface: 20, sheet: 24 }
export const springConfig = { stiffness: 600, damping: 40, mass: 1 }

export const MIN_TOUCH_SIZE = 44
export const MAX_FONT_SCALE = 2
/** For titles, and for bars that do not scroll away, so that the content keeps most of the screen. */
export const MAX_BAR_FONT_SCALE = 1.5
