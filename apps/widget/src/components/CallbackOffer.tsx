import { Phone } from 'lucide-preact'
import { useState } from 'preact/hooks'

import type { Chat } from '../chat/chat'
import { ContactForm } from './ContactForm'

export function CallbackOffer({ chat }: { chat: Chat }) {
  const draft = chat.contactDraft.value
  const isOffered = chat.history.state.value?.is_callback_offered && !chat.isCallbackDismissed.value
  const lastMessageId = chat.history.messages.value.at(-1)?.id
  // The confirmation stays until the next message.
  const [confirmedAfterMessageId, setConfirmedAfterMessageId] = useState<string>()

  function confirmSave(): void {
    chat.dismissCallbackOffer()
    setConfirmedAfterMessageId(lastMessageId)
  }

  if (lastMessageId && confirmedAfterMessageId === lastMessageId) {
    return (
      <p className="day caption" role="alert">
        Thanks. Our team has your details.
      </p>
    )
  }
  // An open form outlasts the offer, so that typed text is not lost.
  if (!isOffered && !draft) return null
  return (
    <section className="card" aria-labelledby="callback-title">
      <div>
        <h3 id="callback-title">
          <Phone size={16} />
          Would you like a call?
        </h3>
        <p className="hint">Leave your number, or keep chatting here.</p>
      </div>
      {draft ? (
        <ContactForm
          api={chat.api}
          draft={draft}
          onChange={(changedDraft) => chat.setContactDraft(changedDraft)}
          onSaved={confirmSave}
          onCancel={() => chat.setContactDraft(null)}
        />
      ) : (
        <div className="actions">
          <button className="button" onClick={() => chat.dismissCallbackOffer()}>
            No thanks
          </button>
          <button
            className="button primary"
            onClick={() => chat.setContactDraft({ name: '', phone: '' })}
          >
            Leave details
          </button>
        </div>
      )}
    </section>
  )
}
