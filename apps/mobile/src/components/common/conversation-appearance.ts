import type { LucideIcon } from 'lucide-react-native'
import Bot from 'lucide-react-native/icons/bot'
import Globe from 'lucide-react-native/icons/globe'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import User from 'lucide-react-native/icons/user'

import type { ConversationMode, ConversationSource, ConversationStatus } from '@/api/generated'
import type { ColorName } from '@/theme/tokens'

export const SOURCE_APPEARANCES: Record<
  ConversationSource,
  { label: string; icon: LucideIcon; color: ColorName }
> = {
  whatsapp: { label: 'WhatsApp', icon: MessageCircle, color: 'whatsapp' },
  web: { label: 'Web', icon: Globe, color: 'web' },
}

export const STATUS_APPEARANCES: Record<
  ConversationStatus,
  { label: string; dotColor: ColorName }
> = {
  open: { label: 'Open', dotColor: 'unread' },
  in_progress: { label: 'In-progress', dotColor: 'warning' },
  closed: { label: 'Closed', dotColor: 'textDisabled' },
}

export const MODE_APPEARANCES: Record<
  ConversationMode,
  { label: string; icon: LucideIcon; color?: ColorName }
> = {
  bot: { label: 'Bot', icon: Bot, color: 'assistant' },
  human: { label: 'Human', icon: User },
}
