import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { Circle as ProgressCircle } from 'react-native-progress'

import { Icon } from '@/components/ui/Icon'
import { Touchable } from '@/components/ui/Touchable'
import { useTheme } from '@/theme/theme-context'
import { type ColorName, MIN_TOUCH_SIZE } from '@/theme/tokens'

import { useUploadProgress } from './attachment-upload'

interface UploadControlProps {
  storageKey: string
  color: ColorName
  onCancel: () => void
}

export function UploadControl({ storageKey, color, onCancel }: UploadControlProps) {
  const { colors, getTint } = useTheme()
  const fraction = useUploadProgress(storageKey)
  return (
    <Touchable
      aria-label={`Cancel upload, ${Math.round(fraction * 100)}% done`}
      onPress={() => onCancel()}
      style={styles.control}
    >
      <View aria-hidden style={styles.progress}>
        <ProgressCircle
          progress={fraction}
          size={38}
          thickness={2.5}
          borderWidth={0}
          animated={false}
          color={colors[color]}
          unfilledColor={getTint(color)}
        />
      </View>
      <Icon icon={X} size={16} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  control: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: { position: 'absolute' },
})
