export { ReportsContainer as default } from '@/features/reports/ReportsContainer'
