export { SavedRepliesContainer as default } from '@/features/saved-replies/SavedRepliesContainer'
