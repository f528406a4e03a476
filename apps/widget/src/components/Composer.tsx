import { ArrowUp, Plus, X } from 'lucide-preact'
import type { TargetedEvent } from 'preact'
import { useRef } from 'preact/hooks'

import type { WidgetConfig } from '../api/generated'
import { ACCEPTED_FILE_TYPES, prepareAttachment } from '../chat/attachments'
import type { Chat } from '../chat/chat'
import { FileSummary } from './FileSummary'

// Safari ends a composition before the keydown of its Enter, which then has this code.
const IME_KEY_CODE = 229

export function Composer({ chat, config }: { chat: Chat; config: WidgetConfig }) {
  const textareaRef = useRef<HTMLTextAreaElement>(null)
  const fileInputRef = useRef<HTMLInputElement>(null)
  const attachment = chat.attachment.value
  const file = attachment?.file
  const draft = chat.draft.value
  const body = draft.trim()
  const isTooLong = [...body].length > config.max_text_length
  const canSend = !isTooLong && Boolean(body || file)
  const error = isTooLong
    ? `Messages can be up to ${config.max_text_length.toLocaleString('en')} characters.`
    : attachment?.error

  async function attachFile(selectedFile: File): Promise<void> {
    chat.setAttachment(await prepareAttachment(selectedFile, config.max_upload_size_bytes))
    textareaRef.current?.focus()
  }

  function handleFileChange({ currentTarget: input }: TargetedEvent<HTMLInputElement>): void {
    if (input.files?.[0]) void attachFile(input.files[0])
    // Selecting the same file again must fire another change event.
    input.value = ''
  }

  function handlePaste({ clipboardData }: ClipboardEvent): void {
    // Office apps copy a picture of the selection along with its text.
    if (clipboardData?.files[0] && !clipboardData.types.includes('text/plain')) {
      void attachFile(clipboardData.files[0])
    }
  }

  function handleSubmit(event: Event): void {
    event.preventDefault()
    if (!canSend) return
    if (file) void chat.queue.enqueueMessage({ body: '', file })
    if (body) void chat.queue.enqueueMessage({ body })
    chat.setAttachment(null)
    chat.setDraft('')
    textareaRef.current?.focus()
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const isComposing = event.isComposing || event.keyCode === IME_KEY_CODE
    // An on-screen keyboard has no Shift+Enter, so there Enter adds a line.
    const hasTouchKeyboard = matchMedia('(pointer: coarse)').matches
    if (event.key === 'Enter' && !event.shiftKey && !isComposing && !hasTouchKeyboard) {
      handleSubmit(event)
    }
  }

  return (
    <form className="composer" onSubmit={handleSubmit}>
      {error && (
        <p className="error-text" role="alert">
          {error}
        </p>
      )}
      {file && (
        <div className="selected-file">
          <FileSummary name={file.name} sizeBytes={file.size} content={file} />
          <button
            type="button"
            className="icon-button"
            aria-label="Remove attachment"
            onClick={() => chat.setAttachment(null)}
          >
            <X size={18} />
          </button>
        </div>
      )}
      <div className="composer-field">
        <input
          ref={fileInputRef}
          type="file"
          accept={ACCEPTED_FILE_TYPES}
          hidden
          onChange={handleFileChange}
        />
        <button
          type="button"
          className="icon-button"
          aria-label="Attach a file"
          onClick={() => fileInputRef.current?.click()}
        >
          <Plus size={22} />
        </button>
        <div className="growing-input" data-text={draft}>
          <textarea
            ref={textareaRef}
            rows={1}
            dir="auto"
            aria-label="Message"
            placeholder="Write a message"
            value={draft}
            onInput={(event) => chat.setDraft(event.currentTarget.value)}
            onKeyDown={handleKeyDown}
            onPaste={handlePaste}
          />
        </div>
        <button className="icon-button primary" aria-label="Send" disabled={!canSend}>
          <ArrowUp size={22} />
        </button>
      </div>
    </form>
  )
}
