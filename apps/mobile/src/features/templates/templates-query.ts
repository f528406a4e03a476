import { listTemplatesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { persistQuery } from '@/lib/query/persistence'

export function getTemplatesQuery() {
  return { ...listTemplatesOptions(), ...persistQuery('always') }
}
