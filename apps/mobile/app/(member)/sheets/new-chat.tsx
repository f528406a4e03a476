export { NewChatContainer as default } from '@/features/new-chat/NewChatContainer'
