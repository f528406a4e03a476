import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import {
  type ColorName,
  fontFamilies,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from '@/theme/tokens'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography
  weight?: keyof typeof fontFamilies
  color?: ColorName
  isCentered?: boolean
  /** Uses tabular figures, for times and counts. */
  isNumeric?: boolean
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme()
  const isTitle = variant === 'screenTitle' || variant === 'sheetTitle'
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
})
