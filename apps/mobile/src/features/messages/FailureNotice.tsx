import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

interface FailureNoticeProps {
  reason: string
  onRetry: () => void
  onDiscard?: () => void
}

export function FailureNotice({ reason, onRetry, onDiscard }: FailureNoticeProps) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false)
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="error" style={styles.reason}>
        {reason}
      </Text>
      {onDiscard && (
        <>
          <Touchable onPress={() => setIsDiscardOpen(true)} style={styles.action}>
            <Tag label="Discard" />
          </Touchable>
          <ConfirmSheet
            isOpen={isDiscardOpen}
            title="Discard this message?"
            message="It will be removed from this phone without being sent."
            confirmLabel="Discard message"
            isDestructive
            onConfirm={onDiscard}
            onClose={() => setIsDiscardOpen(false)}
          />
        </>
      )}
      <Touchable onPress={onRetry} style={styles.action}>
        <Tag label="Retry" icon={RotateCw} color="error" />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  reason: { flexShrink: 1, textAlign: 'right' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
