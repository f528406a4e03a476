export { AutomationsContainer as default } from '@/features/automations/AutomationsContainer'
