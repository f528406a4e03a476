import type { SavedReplyResponse } from '@/api/generated'
import { getFirstName, getInitials } from '@/lib/format/names'
import { foldSearchText } from '@/lib/format/search-text'

export const NAME_PLACEHOLDER = '{name}'

const PLACEHOLDER_PATTERN = /\{\{? ?name ?\}\}?/gi
const PLACEHOLDER_AND_SEPARATOR_PATTERN = /^\{name\},? *|,? *\{name\}/gm
// The server gives this name to a web visitor who has not entered one.
const GENERATED_NAME_PATTERN = /^Visitor [0-9A-F]{4}$/

/** For a customer without a name, "Hi {name}, welcome" becomes "Hi, welcome". */
export function fillSavedReply(body: string, contactName: string): string {
  const hasName = getInitials(contactName) !== '' && !GENERATED_NAME_PATTERN.test(contactName)
  // A replacer function keeps "$&" in a name literal.
  if (hasName) return body.replace(PLACEHOLDER_PATTERN, () => getFirstName(contactName))
  return body
    .replace(PLACEHOLDER_PATTERN, NAME_PLACEHOLDER)
    .replace(PLACEHOLDER_AND_SEPARATOR_PATTERN, '')
}

/** Lists the replies whose shortcut starts with `searchQuery`, then those that contain it. */
export function searchSavedReplies(
  savedReplies: SavedReplyResponse[],
  searchQuery: string,
): SavedReplyResponse[] {
  const foldedQuery = foldSearchText(searchQuery)
  const prefixMatches = savedReplies.filter(({ shortcut }) =>
    foldSearchText(shortcut).startsWith(foldedQuery),
  )
  const textMatches = savedReplies.filter(({ shortcut, body }) =>
    foldSearchText(`${shortcut} ${body}`).includes(foldedQuery),
  )
  return [...new Set([...prefixMatches, ...textMatches])]
}
