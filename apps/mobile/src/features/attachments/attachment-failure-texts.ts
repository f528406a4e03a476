/** Keyed by the `failureCode` of a queued attachment. */
export const ATTACHMENT_FAILURE_TEXTS = {
  attachment_missing: 'This file is no longer on your phone.',
  media_too_large: 'This file is too large to send.',
  http_413: 'This file is too large to send.',
  resolution_too_high: 'This picture has too many pixels. Send a smaller one.',
  unsupported_media_type: 'This kind of file cannot be sent.',
  unsupported_video_codec:
    'This video’s format, such as HEVC, cannot be sent. Record or export it as H.264.',
  unreadable_media: 'This file is damaged and cannot be sent.',
}
