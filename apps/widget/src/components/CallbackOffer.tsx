import { Phone } from 'lucide-preact'
import { useState } from 'preact/hooks'

import type { Chat } from '../chat/chat'
import { ContactForm } from './ContactForm'

export function CallbackOffer({ chat }: { chat: Chat }) {
  const [step, setStep] = useState<'offer' | 'form' | 'saved'>('offer')
  const isOffered = chat.history.state.value?.is_callback_offered && !chat.isCallbackDismissed.value
  const lastMessageId = chat.history.messages.value.at(-1)?.id
  // The confirmation stays until the next message.
  const [confirmedAfterMessageId, setConfirmedAfterMessageId] = useState<string>()

  function confirmSave(): void {
    chat.dismissCallbackOffer()
    setConfirmedAfterMessageId(lastMessageId)
    setStep('saved')
  }

  if (step === 'saved' && confirmedAfterMessageId === lastMessageId) {
    return (
      <p className="day caption" role="alert">
        Thanks. Our team has your details.
      </p>
    )
  }
  // An open form outlasts the offer, so that typed text is not lost.
  if (!isOffered && step !== 'form') return null
  return (
    <section className="card" aria-labelledby="callback-title">
      <div>
        <h3 id="callback-title">
          <Phone size={16} />
          Would you like a call?
        </h3>
        <p className="hint">Leave your number, or keep chatting here.</p>
      </div>
      {step === 'form' ? (
        <ContactForm api={chat.api} onSaved={confirmSave} onCancel={() => setStep('offer')} />
      ) : (
        <div className="actions">
          <button className="button" onClick={() => chat.dismissCallbackOffer()}>
            No thanks
          </button>
          <button className="button primary" onClick={() => setStep('form')}>
            Leave details
          </button>
        </div>
      )}
    </section>
  )
}
