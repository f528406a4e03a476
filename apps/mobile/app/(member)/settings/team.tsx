export { TeamContainer as default } from '@/features/team/TeamContainer'
