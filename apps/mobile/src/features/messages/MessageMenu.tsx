import Copy from 'lucide-react-native/icons/copy'
import Reply from 'lucide-react-native/icons/reply'

import { MenuSheet } from '@/components/ui/MenuSheet'
import { quoteMessage } from '@/features/quotes/quote-store'
import { copyText } from '@/lib/clipboard'

import type { MessageMenuTarget } from './message-list-context'

interface MessageMenuProps {
  target: MessageMenuTarget
  isOpen: boolean
  onClose: () => void
}

export function MessageMenu({ target, ...sheetProps }: MessageMenuProps) {
  const { text, quotableMessage } = target
  const copyItem = { title: 'Copy text', subtitle: text, subtitleLineCount: 1, icon: Copy }
  const items = [
    ...(quotableMessage
      ? [{ title: 'Reply', icon: Reply, onSelect: () => quoteMessage(quotableMessage) }]
      : []),
    ...(text ? [{ ...copyItem, onSelect: () => void copyText(text) }] : []),
  ]
  return <MenuSheet {...sheetProps} title="This message" items={items} />
}
