import type { SearchMatch, Snippet } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { formatPhone } from '@/lib/format/phones'
import { useTheme } from '@/theme/theme-context'

/** Groups the digits of an E.164 snippet, and keeps the same digits matched. */
function formatPhoneSnippet({ prefix, match, suffix }: Snippet): Snippet {
  const spacedCharacters = formatPhone(prefix + match + suffix).match(/[\d+][^\d+]*/g) ?? []
  const endIndex = prefix.length + match.length
  const spacedMatch = spacedCharacters.slice(prefix.length, endIndex).join('')
  const trimmedMatch = spacedMatch.trimEnd()
  return {
    prefix: spacedCharacters.slice(0, prefix.length).join(''),
    match: trimmedMatch,
    suffix: spacedMatch.slice(trimmedMatch.length) + spacedCharacters.slice(endIndex).join(''),
  }
}

/** Inline content for the row's title or preview `Text`. */
export function HighlightedSnippet({ field, snippet }: SearchMatch) {
  const { getTint } = useTheme()
  const { prefix, match, suffix } = field === 'phone' ? formatPhoneSnippet(snippet) : snippet
  return (
    <>
      {prefix}
      <Text
        testID="search-highlight"
        variant={field === 'name' ? 'rowTitle' : 'body'}
        weight="semibold"
        color="unread"
        style={{ backgroundColor: getTint('unread') }}
      >
        {match}
      </Text>
      {suffix}
    </>
  )
}
