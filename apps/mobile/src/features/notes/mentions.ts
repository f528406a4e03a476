import type { MemberResponse } from '@/api/generated'
import { getFirstName } from '@/lib/format/names'
import { foldSearchText } from '@/lib/format/search-text'

type NamedMember = Pick<MemberResponse, 'id' | 'display_name'>

function listMentionNames({ display_name }: NamedMember): string[] {
  return [display_name, getFirstName(display_name)].flatMap((name) => [name, foldSearchText(name)])
}

function buildMentionPattern(members: NamedMember[]): RegExp {
  const namePatterns = members
    .flatMap(listMentionNames)
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
  return new RegExp(`(?<![\\p{L}\\p{N}])@(${namePatterns.join('|')})(?![\\p{L}\\p{N}])`, 'giu')
}

/** A mention is a full or first name. A name that several members share mentions each of them. */
export function listMentionedMemberIds(text: string, members: NamedMember[]): string[] {
  const mentionedNames = [...text.matchAll(buildMentionPattern(members))].map(([, name = '']) =>
    foldSearchText(name),
  )
  return members
    .filter((member) => listMentionNames(member).some((name) => mentionedNames.includes(name)))
    .map((member) => member.id)
}

/** Puts WhatsApp's bold marks around each mention. */
export function emphasizeMentions(text: string, members: NamedMember[]): string {
  return members.length > 0 ? text.replace(buildMentionPattern(members), '*$&*') : text
}

export function searchMembers<Member extends NamedMember>(
  members: Member[],
  searchQuery: string,
): Member[] {
  return members.filter((member) =>
    ` ${foldSearchText(member.display_name)}`.includes(` ${foldSearchText(searchQuery)}`),
  )
}
