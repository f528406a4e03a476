import { Platform, StyleSheet, Text as NativeText } from 'react-native'

import { Text } from '@/components/ui/Text'
import { getDirectionStyle } from '@/lib/format/text-direction'
import { openLink } from '@/lib/links'
import { useTheme } from '@/theme/theme-context'
import { fontFamilies, italicFontFamilies } from '@/theme/tokens'

import { useBubbleAppearance } from './bubble-appearance'
import { parseFormattedText, type TextFormat, type TextSpan } from './text-formatting'

const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' })

function getFontFamily(formats: TextFormat[]): string {
  if (formats.includes('monospace')) return MONOSPACE_FONT_FAMILY
  const families = formats.includes('italic') ? italicFontFamilies : fontFamilies
  return formats.includes('bold') ? families.semibold : families.regular
}

function FormattedSpan({ text, formats, url }: TextSpan) {
  const { colors } = useTheme()
  const { secondaryColor } = useBubbleAppearance()
  if (formats.length === 0 && !url) return text
  return (
    <NativeText
      role={url ? 'link' : undefined}
      onPress={url ? () => openLink(url) : undefined}
      style={[
        { fontFamily: getFontFamily(formats) },
        formats.includes('quote') && { color: colors[secondaryColor] },
        url !== undefined && styles.link,
        formats.includes('strikethrough') && styles.strikethrough,
      ]}
    >
      {text}
    </NativeText>
  )
}

export function MessageText({ text }: { text: string }) {
  return text === '' ? null : <FormattedText spans={parseFormattedText(text)} />
}

export function FormattedText({ spans }: { spans: TextSpan[] }) {
  const { textColor } = useBubbleAppearance()
  const text = spans.map((span) => span.text).join('')
  return (
    <Text color={textColor} style={getDirectionStyle(text)}>
      {spans.map((span, index) => (
        <FormattedSpan key={index} {...span} />
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
})
