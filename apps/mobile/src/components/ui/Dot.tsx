import { View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import type { ColorName } from '@/theme/tokens'

export function Dot({ color, size = 7 }: { color: ColorName; size?: number }) {
  const { colors } = useTheme()
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] }}
    />
  )
}
