import Lock from 'lucide-react-native/icons/lock'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

export function NoteModeHeader({ onClose }: { onClose: () => void }) {
  return (
    <View style={styles.header}>
      <Icon icon={Lock} size={14} color="warning" />
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        color="warning"
        style={styles.title}
      >
        Private note · team only
      </Text>
      <IconButton icon={X} label="Close note" color="warning" onPress={onClose} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.md },
  title: { flex: 1 },
})
