import { getErrorMessage } from '@/api/errors'
import type { CallFailure, CallState } from '@/api/generated'

type DialFailure = Exclude<CallFailure, 'cancelled'>

const SERVICE_UNAVAILABLE_TEXT = 'The phone service is unavailable. Try again in a moment.'

export function formatCallTitle(state: CallState, firstName: string): string {
  const titles: Record<CallState, string> = {
    dialing_agent: 'Calling your phone…',
    agent_answered: 'Stay on the line',
    dialing_customer: `Calling ${firstName}…`,
    connected: `On a call with ${firstName}`,
    completed: 'Call ended',
    failed: 'Call could not be placed',
  }
  return titles[state]
}

export function describeCallFailure(failure: DialFailure, firstName: string): string {
  const descriptions: Record<DialFailure, string> = {
    agent_no_answer: `You did not answer, so ${firstName} was not called.`,
    agent_busy: `Your line was busy, so ${firstName} was not called.`,
    agent_unreachable: 'Your phone could not be reached. Check your callback phone in Settings.',
    customer_no_answer: `${firstName} did not answer.`,
    customer_busy: `${firstName}’s line was busy.`,
    customer_unreachable: `${firstName}’s number could not be reached.`,
    provider_error: SERVICE_UNAVAILABLE_TEXT,
  }
  return descriptions[failure]
}

export function describeStartError(error: unknown): string {
  return getErrorMessage(error, {
    call_in_progress: 'You are already on a call in another chat.',
    calling_not_configured: 'Calling is not set up. Ask an admin.',
    calling_unavailable: SERVICE_UNAVAILABLE_TEXT,
    contact_phone_missing: 'This contact has no phone number.',
  })
}
