import type { LucideIcon } from 'lucide-react-native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useIsLargeText } from '@/theme/font-scale'
import { type ColorName, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

interface UnsentNoticeProps {
  reason: string
  color: ColorName
  action?: { label: string; icon: LucideIcon; onPress: () => void }
  onDiscard?: () => void
}

/** Says, below a bubble, why its message has not been sent and what to do next. */
export function UnsentNotice({ reason, color, action, onDiscard }: UnsentNoticeProps) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false)
  const isLargeText = useIsLargeText()

  function discardMessage(): void {
    setIsDiscardOpen(false)
    onDiscard?.()
  }

  return (
    <View style={styles.notice}>
      <Text
        variant="caption"
        color={color}
        style={[styles.reason, isLargeText && styles.fullWidth]}
      >
        {reason}
      </Text>
      <View style={styles.actions}>
        {onDiscard && (
          <Touchable onPress={() => setIsDiscardOpen(true)} style={styles.action}>
            <Tag label="Discard" />
          </Touchable>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Tag label={action.label} icon={action.icon} color={color} />
          </Touchable>
        )}
      </View>
      <ConfirmSheet
        isOpen={isDiscardOpen}
        title="Discard this message?"
        message="It will be removed from this phone without being sent."
        confirmLabel="Discard message"
        isDestructive
        onConfirm={discardMessage}
        onClose={() => setIsDiscardOpen(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // The actions move to their own line only when the reason would be narrower than its basis.
  reason: { flexGrow: 1, flexBasis: 150, paddingVertical: 6, textAlign: 'right' },
  fullWidth: { flexBasis: '100%' },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
