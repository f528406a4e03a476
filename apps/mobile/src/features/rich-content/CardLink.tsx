import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { openLink } from '@/lib/links'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

export function CardLink({ icon, label, url }: { icon: LucideIcon; label: string; url: string }) {
  const { getTint } = useTheme()
  const { textColor } = useBubbleAppearance()
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => openLink(url)}
      style={[styles.link, { backgroundColor: getTint(textColor) }]}
    >
      <Icon icon={icon} size={16} color={textColor} />
      <Text variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
})
