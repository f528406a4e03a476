import { createContext, use } from 'react'

import { type ColorName, type Colors, darkColors, lightColors } from './tokens'

interface Theme {
  colors: Colors
  /** Returns the translucent fill that goes behind text of color `name`. */
  getTint: (name: ColorName) => string
}

// The hexadecimal alpha values are 9% and 14%.
export const lightTheme: Theme = {
  colors: lightColors,
  getTint: (name) => `${lightColors[name]}17`,
}
export const darkTheme: Theme = { colors: darkColors, getTint: (name) => `${darkColors[name]}24` }

export const ThemeContext = createContext(lightTheme)

export function useTheme(): Theme {
  return use(ThemeContext)
}
