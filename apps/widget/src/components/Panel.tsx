import { X } from 'lucide-preact'
import { useLayoutEffect, useRef } from 'preact/hooks'

import type { Chat } from '../chat/chat'
import { isPhone, visibleArea } from '../lib/browser-state'
import { Composer } from './Composer'
import { PanelContent } from './PanelContent'

interface PanelProps {
  chat: Chat
  shouldTakeFocus: boolean
  onClose: () => void
}

/** Modal when it fills the screen; otherwise the page stays usable beside it. */
function openDialog(dialog: HTMLDialogElement, isModal: boolean, shouldTakeFocus: boolean): void {
  // An open dialog cannot switch between modal and non-modal, and would cover an open viewer.
  dialog.querySelector('dialog')?.close()
  dialog.close()
  if (isModal) {
    dialog.showModal()
    // Focusing the text field would cover the conversation with the keyboard.
    dialog.focus()
    return
  }
  dialog.open = true
  if (shouldTakeFocus) (dialog.querySelector('textarea') ?? dialog).focus()
}

export function Panel({ chat, shouldTakeFocus, onClose }: PanelProps) {
  const dialogRef = useRef<HTMLDialogElement>(null)
  const config = chat.config.value
  const isFullScreen = isPhone.value

  useLayoutEffect(() => {
    if (dialogRef.current) openDialog(dialogRef.current, isFullScreen, shouldTakeFocus)
  }, [isFullScreen, shouldTakeFocus])

  function handleClose(): void {
    if (!dialogRef.current?.open) onClose()
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.isComposing) dialogRef.current?.close()
  }

  return (
    <dialog
      ref={dialogRef}
      className={isFullScreen ? 'panel full-screen' : 'panel'}
      style={isFullScreen ? visibleArea.value : undefined}
      aria-label={config ? `Chat with ${config.name}` : 'Chat'}
      onClose={handleClose}
      onKeyDown={handleKeyDown}
    >
      <div className="header">
        {config && (
          <span className="avatar" aria-hidden>
            {[...config.name][0]}
          </span>
        )}
        <div className="labels">
          <h2>{config?.name ?? 'Chat'}</h2>
          {config && <p className="caption">Customer support</p>}
        </div>
        <button
          className="icon-button"
          aria-label="Close chat"
          onClick={() => dialogRef.current?.close()}
        >
          <X size={22} />
        </button>
      </div>
      <PanelContent chat={chat} />
      {config && <Composer chat={chat} config={config} />}
    </dialog>
  )
}
