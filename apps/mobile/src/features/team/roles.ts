import type { MemberRole } from '@/api/generated'

export const ROLE_LABELS: Record<MemberRole, string> = { agent: 'Agent', admin: 'Admin' }

export const ROLE_DESCRIPTIONS: Record<MemberRole, string> = {
  agent: 'Agents answer chats and call customers.',
  admin: 'Admins also assign any chat and manage the team and workspace.',
}
