import type { ChannelFailure } from '@/api/generated'

export const CHANNEL_FAILURE_TEXTS: Record<ChannelFailure, { problem: string; remedy: string }> = {
  channel_disconnected: {
    problem: 'WhatsApp is disconnected',
    remedy: 'The access token has expired or lost a permission. Enter a new one.',
  },
  number_not_registered: {
    problem: 'The business number is not set up',
    remedy: 'Check the number’s registration and display name in WhatsApp Manager.',
  },
  account_restricted: {
    problem: 'WhatsApp has restricted this account',
    remedy: 'See why, and ask for a review, in WhatsApp Manager.',
  },
  billing_problem: {
    problem: 'There is a WhatsApp billing problem',
    remedy: 'Check the payment method in WhatsApp Manager, then send a message.',
  },
}
