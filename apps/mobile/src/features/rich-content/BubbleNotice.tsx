import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { typography } from '@/theme/tokens'

interface BubbleNoticeProps {
  icon: LucideIcon
  text: string
  variant?: 'body' | 'caption'
}

/** Text in a bubble that describes the message, and that its sender did not write. */
export function BubbleNotice({ icon, text, variant = 'caption' }: BubbleNoticeProps) {
  const { secondaryColor } = useBubbleAppearance()
  return (
    <View style={styles.notice}>
      <Icon icon={icon} size={typography[variant].fontSize + 1} color={secondaryColor} />
      <Text variant={variant} color={secondaryColor} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
})
