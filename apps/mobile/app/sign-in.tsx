export { SignInContainer as default } from '@/features/sign-in/SignInContainer'
