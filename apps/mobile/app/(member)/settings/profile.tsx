export { ProfileContainer as default } from '@/features/settings/ProfileContainer'
