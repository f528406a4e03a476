export { InviteContainer as default } from '@/features/team/InviteContainer'
