import { formatPhone } from './phones'

const LETTER_PATTERN = /\p{L}/u
const E164_PATTERN = /^\+\d+$/

function listWordsWithLetters(name: string): string[] {
  return name.split(/\s+/).filter((word) => LETTER_PATTERN.test(word))
}

/** Returns an empty string for a name without letters, such as a phone number. */
export function getInitials(name: string): string {
  const [first, ...others] = listWordsWithLetters(name).map(
    (word) => LETTER_PATTERN.exec(word)?.[0],
  )
  return [first, others.at(-1)].join('').toUpperCase()
}

/** The server names a contact without a profile name after their phone number. */
export function formatContactName(name: string): string {
  return E164_PATTERN.test(name) ? formatPhone(name) : name
}

export function getFirstName(name: string): string {
  return listWordsWithLetters(name)[0] ?? formatContactName(name)
}
