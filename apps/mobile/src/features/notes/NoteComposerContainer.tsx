import { ComposerView } from '@/features/composer/ComposerView'
import { useAutocomplete } from '@/features/composer/use-autocomplete'
import { enqueueMessage } from '@/features/send-queue/send-queue-store'
import { useAccount } from '@/features/session/account-context'
import { useTypingReport } from '@/features/typing/use-typing-report'
import { playLightHaptic } from '@/lib/haptics'

import { listMentionedMemberIds, searchMembers } from './mentions'
import { MentionSuggestions } from './MentionSuggestions'
import { setNoteDraft, setNoteMode, useNoteDraft } from './note-store'
import { NoteModeHeader } from './NoteModeHeader'
import { useMembers } from './use-members'

export function NoteComposerContainer({ conversationId }: { conversationId: string }) {
  const { member } = useAccount()
  const teammates = useMembers().filter(({ id }) => id !== member.id)
  const draft = useNoteDraft(conversationId)
  const reportTyping = useTypingReport(conversationId)

  function changeDraft(text: string): void {
    setNoteDraft(conversationId, text)
    reportTyping()
  }

  function sendDraft(): void {
    enqueueMessage(conversationId, {
      type: 'note',
      body: draft.trim(),
      mentioned_member_ids: listMentionedMemberIds(draft, teammates),
    })
    setNoteDraft(conversationId, '')
    playLightHaptic()
  }

  const { searchQuery, replaceToken, setCursorIndex } = useAutocomplete('@', draft, changeDraft)
  return (
    <>
      {searchQuery !== null && (
        <MentionSuggestions
          members={searchMembers(teammates, searchQuery)}
          onSelect={({ display_name }) => replaceToken(`@${display_name} `)}
        />
      )}
      <ComposerView
        variant="note"
        text={draft}
        placeholder="Type @ to notify someone"
        header={<NoteModeHeader onClose={() => setNoteMode(conversationId, false)} />}
        onChangeText={changeDraft}
        onMoveCursor={setCursorIndex}
        onSend={sendDraft}
      />
    </>
  )
}
