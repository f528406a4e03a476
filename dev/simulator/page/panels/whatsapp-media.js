const TAG_NAMES = { image: 'img', sticker: 'img', video: 'video', audio: 'audio' }

/** Returns the nodes that show a media message, or undefined for any other message. */
export function createMediaNodes(content) {
  const media = content[content.type]
  if (content.type !== 'document' && !TAG_NAMES[content.type]) return undefined
  return [createMediaElement(content.type, media), media.caption ?? '']
}

function createMediaElement(type, media) {
  const url = `/whatsapp/media/${encodeURIComponent(media.id)}`
  const properties =
    type === 'document'
      ? { href: url, download: media.filename ?? '', textContent: media.filename ?? 'Document' }
      : { src: url, alt: type, controls: true }
  const element = document.createElement(TAG_NAMES[type] ?? 'a')
  return Object.assign(element, properties, { className: 'media' })
}
