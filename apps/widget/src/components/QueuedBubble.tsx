import { CircleAlert, Clock, RotateCw } from 'lucide-preact'

import type { QueuedMessage, SendQueue } from '../chat/send-queue'
import { FileSummary } from './FileSummary'
import { MessageText } from './MessageText'

export function QueuedBubble({ queue, message }: { queue: SendQueue; message: QueuedMessage }) {
  const { clientId, file, failure } = message
  return (
    <>
      <article className="bubble customer">
        {file && <FileSummary name={file.name} sizeBytes={file.size} content={file} />}
        <MessageText text={message.body} />
        <p className="meta">
          {failure ? 'Not sent' : 'Sending…'}
          {failure ? <CircleAlert size={14} /> : <Clock size={14} />}
        </p>
      </article>
      {failure && (
        <div className="send-failure">
          <p className="error-text" role="alert">
            {failure.text}
          </p>
          <div className="actions">
            <button className="chip" onClick={() => queue.removeMessage(clientId)}>
              Discard
            </button>
            {failure.kind !== 'permanent' && (
              <button className="chip retry" onClick={() => queue.retryMessage(clientId)}>
                <RotateCw size={14} />
                Retry
              </button>
            )}
          </div>
        </div>
      )}
    </>
  )
}
