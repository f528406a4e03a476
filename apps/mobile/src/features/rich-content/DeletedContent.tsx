import Ban from 'lucide-react-native/icons/ban'

import { BubbleNotice } from './BubbleNotice'

export function DeletedContent() {
  return <BubbleNotice icon={Ban} text="This message was deleted" variant="body" />
}
