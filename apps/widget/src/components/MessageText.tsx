import { splitLinks } from '../lib/links'

export function MessageText({ text }: { text: string }) {
  if (text === '') return null
  return (
    <p className="message-text" dir="auto">
      {splitLinks(text).map((segment, index) =>
        segment.href ? (
          <a key={index} href={segment.href} target="_blank" rel="noopener noreferrer">
            {segment.text}
          </a>
        ) : (
          segment.text
        ),
      )}
    </p>
  )
}
