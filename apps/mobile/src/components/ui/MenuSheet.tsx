import Check from 'lucide-react-native/icons/check'
import { useRef } from 'react'
import { Platform } from 'react-native'

import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'
import { Sheet } from './Sheet'

interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleLineCount' | 'icon' | 'leading' | 'color' | 'isDisabled'
> {
  /** Set on every item of a menu that chooses one value. */
  isChecked?: boolean
  onSelect: () => void
}

interface MenuSheetProps {
  title: string
  items: MenuItem[]
  isOpen: boolean
  onClose: () => void
}

export function MenuSheet({ title, items, isOpen, onClose }: MenuSheetProps) {
  const deferredAction = useRef<(() => void) | null>(null)

  function selectItem(onSelect: () => void): void {
    onClose()
    // iOS cannot present a picker or another sheet until this modal is dismissed.
    if (Platform.OS === 'ios') deferredAction.current = onSelect
    else onSelect()
  }

  function runDeferredAction(): void {
    deferredAction.current?.()
    deferredAction.current = null
  }

  return (
    <Sheet title={title} isList isOpen={isOpen} onClose={onClose} onDismiss={runDeferredAction}>
      {items.map(({ onSelect, ...item }) => (
        <ListRow
          key={item.title}
          {...item}
          role={item.isChecked === undefined ? 'button' : 'radio'}
          trailing={item.isChecked && <Icon icon={Check} />}
          onPress={() => selectItem(onSelect)}
        />
      ))}
    </Sheet>
  )
}
