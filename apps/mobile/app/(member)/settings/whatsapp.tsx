export { ConnectionFormContainer as default } from '@/features/channels/ConnectionFormContainer'
