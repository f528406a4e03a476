import { useLayoutEffect, useRef, useState } from 'preact/hooks'

import type { WidgetApi } from '../api/client'
import { ApiError } from '../api/errors'
import type { ContactDraft } from '../chat/chat'
import { useRequest } from './use-request'

interface ContactFormProps {
  api: WidgetApi
  draft: ContactDraft
  onChange: (draft: ContactDraft) => void
  onSaved: () => void
  onCancel: () => void
}

export function ContactForm({ api, draft, onChange, onSaved, onCancel }: ContactFormProps) {
  const nameInputRef = useRef<HTMLInputElement>(null)
  const { name, phone } = draft
  const [phoneError, setPhoneError] = useState<string | null>(null)
  const { isLoading, failure, runRequest } = useRequest()

  useLayoutEffect(() => nameInputRef.current?.focus(), [])

  async function saveContact(): Promise<void> {
    const update = { name: name.trim() || null, phone: phone.trim() || null }
    if (!update.name && !update.phone) {
      setPhoneError('Enter your name, your number or both.')
      return
    }
    setPhoneError(null)
    try {
      await api.updateContact(update)
      onSaved()
    } catch (error) {
      // The name input enforces the server's only rule for names, its length.
      if (!(error instanceof ApiError && error.status === 422)) throw error
      setPhoneError('Enter the full number with its country code, like +44\u00a07700\u00a0900123.')
    }
  }

  function handleSubmit(event: Event): void {
    event.preventDefault()
    void runRequest(saveContact)
  }

  return (
    <form onSubmit={handleSubmit}>
      <label>
        Name
        <input
          ref={nameInputRef}
          autoComplete="name"
          maxLength={100}
          value={name}
          onInput={(event) => onChange({ phone, name: event.currentTarget.value })}
        />
      </label>
      <div>
        <label>
          Phone number
          <input
            type="tel"
            autoComplete="tel"
            maxLength={40}
            aria-invalid={phoneError !== null}
            aria-describedby="phone-hint"
            value={phone}
            onInput={(event) => onChange({ name, phone: event.currentTarget.value })}
          />
        </label>
        <p id="phone-hint" className={phoneError ? 'hint error-text' : 'hint'} aria-live="polite">
          {phoneError ?? 'Start with + and your country code.'}
        </p>
      </div>
      {failure && (
        <p className="error-text" role="alert">
          Not saved. {failure.text}
        </p>
      )}
      <div className="actions">
        <button type="button" className="button" onClick={onCancel}>
          Cancel
        </button>
        <button className="button primary" aria-busy={isLoading}>
          {isLoading ? 'Saving…' : 'Save'}
        </button>
      </div>
    </form>
  )
}
