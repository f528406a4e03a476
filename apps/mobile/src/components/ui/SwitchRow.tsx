import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { useTheme } from '@/theme/theme-context'
import { springConfig } from '@/theme/tokens'

import { ListRow, type ListRowProps } from './ListRow'

const THUMB_OFFSET = 18

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_OFFSET : 0, springConfig) }],
  }))
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.text : colors.textDisabled },
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  disabled: { opacity: 0.4 },
})
