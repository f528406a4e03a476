import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'

import type { ConversationResponse } from '@/api/generated'
import { IconButton } from '@/components/ui/IconButton'
import { MenuSheet } from '@/components/ui/MenuSheet'
import { setNoteMode } from '@/features/notes/note-store'

export function ConversationMenu({ conversation }: { conversation: ConversationResponse }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsOpen(true)} />
      <MenuSheet
        title="This chat"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          {
            title: 'Add a note',
            subtitle: 'Only your team sees it',
            icon: Lock,
            onSelect: () => setNoteMode(conversation.id, true),
          },
        ]}
      />
    </>
  )
}
