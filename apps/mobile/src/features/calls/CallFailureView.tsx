import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'

import type { ContactSummary } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { formatCallTitle } from './call-texts'
import { CallHeading } from './CallHeading'

interface CallFailureViewProps {
  contact: ContactSummary
  reason: string
  action: { label: string; onPress: () => void }
  onClose: () => void
}

export function CallFailureView({ contact, reason, action, onClose }: CallFailureViewProps) {
  const { getTint } = useTheme()
  return (
    <>
      <CallHeading
        contact={contact}
        title={formatCallTitle('failed', contact.name)}
        phone={contact.phone}
      />
      <View style={[styles.card, { backgroundColor: getTint('error') }]}>
        <Icon icon={CircleAlert} color="error" />
        <Text role="alert" color="error" style={styles.reason}>
          {reason}
        </Text>
      </View>
      <Button {...action} />
      <Button label="Close" variant="plain" onPress={onClose} />
    </>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.group,
  },
  reason: { flex: 1 },
})
