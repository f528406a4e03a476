import { MessageText } from '@/features/messages/MessageText'

import { emphasizeMentions } from './mentions'
import { useMembers } from './use-members'

export function NoteText({ text }: { text: string }) {
  const members = useMembers()
  return <MessageText text={emphasizeMentions(text, members)} />
}
