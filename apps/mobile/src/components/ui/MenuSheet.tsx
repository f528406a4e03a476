import Check from 'lucide-react-native/icons/check'

import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'
import { Sheet } from './Sheet'
import { useDeferredAction } from './use-deferred-action'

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
  const { deferAction, runDeferredAction } = useDeferredAction()

  function selectItem(onSelect: () => void): void {
    onClose()
    deferAction(onSelect)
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
