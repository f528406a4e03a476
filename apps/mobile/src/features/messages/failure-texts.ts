import type { DeliveryFailure } from '@/api/generated'
import { ATTACHMENT_FAILURE_TEXTS } from '@/features/attachments/attachment-failure-texts'

const DELIVERY_FAILURE_TEXTS: Record<DeliveryFailure, string> = {
  not_confirmed: 'Delivery not confirmed',
  rate_limited: 'WhatsApp is busy. Try again shortly.',
  provider_unavailable: 'WhatsApp is unavailable. Try again shortly.',
  channel_disconnected: 'WhatsApp is disconnected. Ask an admin to reconnect it.',
  number_not_registered: 'The business number is not set up. Ask an admin.',
  account_restricted: 'WhatsApp has restricted this account. Ask an admin.',
  country_not_allowed: 'This account cannot message that country.',
  number_limited: 'WhatsApp has limited this number. Ask an admin.',
  billing_problem: 'There is a WhatsApp billing problem. Ask an admin.',
  window_closed: 'More than 24 hours have passed. Send a template.',
  recipient_unreachable: 'This customer cannot be reached on WhatsApp.',
  recipient_not_allowed: 'This business number cannot message that number.',
  marketing_limited: 'WhatsApp held back this marketing message.',
  marketing_opted_out: 'This customer has turned off marketing messages.',
  phone_required: 'This message needs the customer’s phone number.',
  media_rejected: 'WhatsApp does not accept this file.',
  template_parameters_invalid: 'Check the template’s fields.',
  template_too_long: 'Shorten the template’s fields.',
  template_unavailable: 'This template is not available. Choose another.',
  unknown: 'The message could not be sent.',
}

const FAILURE_TEXTS: Record<string, string> = {
  ...DELIVERY_FAILURE_TEXTS,
  ...ATTACHMENT_FAILURE_TEXTS,
  window_reopened: 'Not sent while the reply window was closed.',
  network: 'Not sent. Check your connection.',
}

/** `code` is a message's `delivery_failure` or a queued message's `failureCode`. */
export function describeSendFailure(code: string): string {
  return FAILURE_TEXTS[code] ?? DELIVERY_FAILURE_TEXTS.unknown
}
