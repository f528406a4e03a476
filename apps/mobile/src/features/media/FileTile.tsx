import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { formatFileSize, getFileExtension } from '@/lib/format/files'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

interface FileTileProps {
  title: string
  subtitle: string
  icon?: LucideIcon
  isLoading?: boolean
  /** Replaces the icon. */
  control?: ReactNode
}

export function describeFile(fileName: string, sizeBytes: number): string {
  const parts = [getFileExtension(fileName).toUpperCase(), formatFileSize(sizeBytes)]
  return parts.filter(Boolean).join(' · ')
}

export function FileTile({ title, subtitle, icon = FileText, isLoading, control }: FileTileProps) {
  const { colors, getTint } = useTheme()
  const { textColor, secondaryColor } = useBubbleAppearance()
  const indicator = isLoading ? (
    <ActivityIndicator accessible accessibilityLabel="Loading" color={colors[textColor]} />
  ) : (
    <Icon icon={icon} color={textColor} />
  )
  return (
    <View style={styles.tile}>
      <View style={[styles.iconFrame, { backgroundColor: getTint(textColor) }]}>
        {control ?? indicator}
      </View>
      <View style={styles.texts}>
        <Text weight="medium" color={textColor} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={secondaryColor}>
          {subtitle}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: 2 },
  iconFrame: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  texts: { flexShrink: 1 },
})
