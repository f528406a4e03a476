import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'

import type { ConversationResponse } from '@/api/generated'
import { IconButton } from '@/components/ui/IconButton'
import { MenuSheet } from '@/components/ui/MenuSheet'
import { setNoteMode } from '@/features/notes/note-store'
import { openSnoozeSheet } from '@/features/snooze/snooze-navigation'
import { openTemplateSheet } from '@/features/templates/template-navigation'

export function ConversationMenu({ conversation }: { conversation: ConversationResponse }) {
  const [isOpen, setIsOpen] = useState(false)
  const isClosed = conversation.status === 'closed'
  const templateItem = {
    title: 'Send a template',
    subtitle: 'A message approved by WhatsApp',
    icon: LayoutTemplate,
    onSelect: () => openTemplateSheet(conversation.id),
  }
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
          {
            title: 'Snooze',
            subtitle: isClosed ? 'A closed chat can’t be snoozed' : 'Set it aside until later',
            icon: AlarmClock,
            isDisabled: isClosed,
            onSelect: () => openSnoozeSheet(conversation.id),
          },
          ...(conversation.source === 'whatsapp' ? [templateItem] : []),
        ]}
      />
    </>
  )
}
