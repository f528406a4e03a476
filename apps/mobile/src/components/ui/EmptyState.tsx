import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { useFontScale } from '@/theme/font-scale'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

const MAX_MESSAGE_WIDTH = 230

interface EmptyStateProps {
  icon: LucideIcon
  message: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  const { colors } = useTheme()
  const fontScale = useFontScale()
  return (
    <View style={styles.container}>
      {/* A translucent fill shows on both the surface and the background. */}
      <View style={[styles.iconFrame, { backgroundColor: colors.separator }]}>
        <Icon icon={icon} size={22} />
      </View>
      <Text color="textSecondary" isCentered style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}>
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  iconFrame: { padding: 11, borderRadius: radius.field },
})
