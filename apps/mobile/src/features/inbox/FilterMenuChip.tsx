import type { LucideIcon } from 'lucide-react-native'
import Inbox from 'lucide-react-native/icons/inbox'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Dot } from '@/components/ui/Dot'
import { Icon } from '@/components/ui/Icon'
import { MenuSheet } from '@/components/ui/MenuSheet'
import type { ColorName } from '@/theme/tokens'

interface Appearance {
  label: string
  icon?: LucideIcon
  color?: ColorName
  dotColor?: ColorName
}

interface FilterMenuChipProps<Value extends string> {
  title: string
  appearances: Record<Value, Appearance>
  value: Value | null | undefined
  onChange: (value: Value | undefined) => void
}

const UNFILTERED_APPEARANCE: Appearance = { label: 'All', icon: Inbox }

export function FilterMenuChip<Value extends string>({
  title,
  appearances,
  value,
  onChange,
}: FilterMenuChipProps<Value>) {
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const selectedLabel = value ? appearances[value].label : null
  const items = [undefined, ...(Object.keys(appearances) as Value[])].map((option) => {
    const { label, icon, color, dotColor } = option ? appearances[option] : UNFILTERED_APPEARANCE
    return {
      title: label,
      leading: (
        <View style={styles.symbol}>
          {icon && <Icon icon={icon} color={color} />}
          {dotColor && <Dot color={dotColor} size={10} />}
        </View>
      ),
      isChecked: option === value,
      onSelect: () => onChange(option),
    }
  })

  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={selectedLabel ? `${title} filter: ${selectedLabel}` : `${title} filter`}
        hasMenu
        isSelected={selectedLabel !== null}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={title}
        items={items}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  symbol: { width: 20, alignItems: 'center' },
})
