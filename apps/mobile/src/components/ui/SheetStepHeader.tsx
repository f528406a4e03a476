import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { IconButton } from './IconButton'
import { Text } from './Text'

interface SheetStepHeaderProps extends PropsWithChildren {
  title: string
  onBack?: () => void
}

/** The title of one step of a sheet. `children` are aligned to the right. */
export function SheetStepHeader({ title, onBack, children }: SheetStepHeaderProps) {
  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && <IconButton icon={ChevronLeft} label="Previous step" onPress={onBack} />}
      <Text role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  withBackButton: { marginLeft: -spacing.lg },
  title: { flex: 1, marginRight: spacing.sm },
})
