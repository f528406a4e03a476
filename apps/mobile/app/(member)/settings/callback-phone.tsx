export { CallbackPhoneContainer as default } from '@/features/settings/CallbackPhoneContainer'
