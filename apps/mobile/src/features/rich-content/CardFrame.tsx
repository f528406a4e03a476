import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

interface CardFrameProps extends PropsWithChildren {
  icon: LucideIcon
  title: string
  subtitle: string | null
}

/** The shared layout of a location, a contact card and an order. */
export function CardFrame({ icon, title, subtitle, children }: CardFrameProps) {
  const { getTint } = useTheme()
  const { textColor, secondaryColor } = useBubbleAppearance()
  return (
    <View style={styles.card}>
      <View accessible style={styles.header}>
        <View style={[styles.iconFrame, { backgroundColor: getTint(textColor) }]}>
          <Icon icon={icon} color={textColor} />
        </View>
        <View style={styles.labels}>
          <Text weight="medium" color={textColor}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color={secondaryColor}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { width: 240, maxWidth: '100%', gap: 6, paddingVertical: spacing.xs },
  header: { flexDirection: 'row', gap: spacing.md, marginBottom: 2 },
  iconFrame: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  labels: { flex: 1, justifyContent: 'center' },
})
