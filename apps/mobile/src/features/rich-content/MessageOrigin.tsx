import Forward from 'lucide-react-native/icons/forward'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Pointer from 'lucide-react-native/icons/pointer'

import type { MessageDetails } from '@/api/generated'

import { BubbleNotice } from './BubbleNotice'

export function MessageOrigin({ details }: { details: MessageDetails | null }) {
  if (details?.ad_headline) {
    return <BubbleNotice icon={Megaphone} text={`From your ad: ${details.ad_headline}`} />
  }
  if (details?.is_button_reply) return <BubbleNotice icon={Pointer} text="Tapped a button" />
  if (details?.is_forwarded) return <BubbleNotice icon={Forward} text="Forwarded" />
  return null
}
