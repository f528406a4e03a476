export { PasswordContainer as default } from '@/features/settings/PasswordContainer'
