export { MemberLayout as default } from '@/features/shell/MemberLayout'

// Keeps the tabs under a screen that a link or a notification opens directly.
export const unstable_settings = { anchor: '(tabs)' }
