import type { MessageResponse } from '@/api/generated'

import { MessageText } from './MessageText'

/** The part of a bubble that depends on the message's type. */
export function MessageContent({ message }: { message: MessageResponse }) {
  switch (message.type) {
    default:
      return <MessageText text={message.body} />
  }
}
