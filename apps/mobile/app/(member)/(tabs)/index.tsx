export { InboxContainer as default } from '@/features/inbox/InboxContainer'
