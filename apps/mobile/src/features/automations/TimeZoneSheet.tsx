import { useQuery } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'

import { listTimeZonesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { EmptyState } from '@/components/ui/EmptyState'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { SearchField } from '@/components/ui/SearchField'
import { Sheet } from '@/components/ui/Sheet'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { getDeviceTimeZone } from '@/lib/time-zone'

const MAX_RESULT_COUNT = 20

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').replaceAll('/', ' / ')
}

function extractLetters(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
}

/** Cities that start with `query` come first. */
function searchTimeZones(names: string[], query: string): string[] {
  const letters = extractLetters(query)
  const rankName = (name: string) =>
    extractLetters(name.slice(name.lastIndexOf('/') + 1)).startsWith(letters) ? 0 : 1
  return names
    .filter((name) => letters && extractLetters(name).includes(letters))
    .sort((first, second) => rankName(first) - rankName(second))
    .slice(0, MAX_RESULT_COUNT)
}

interface TimeZoneSheetProps {
  isOpen: boolean
  value: string
  onChange: (timeZone: string) => void
  onClose: () => void
}

export function TimeZoneSheet({ isOpen, value, onChange, onClose }: TimeZoneSheetProps) {
  const [query, setQuery] = useState('')
  const timeZonesQuery = useQuery({
    ...listTimeZonesOptions(),
    enabled: isOpen,
    staleTime: Infinity,
  })
  const names = query
    ? searchTimeZones(timeZonesQuery.data?.items ?? [], query)
    : [...new Set([value, getDeviceTimeZone()])]

  function selectTimeZone(name: string): void {
    onChange(name)
    onClose()
  }

  return (
    <Sheet
      title="Time zone"
      header={
        <SearchField value={query} placeholder="Search for a large city" onChangeText={setQuery} />
      }
      isList
      isOpen={isOpen}
      onClose={onClose}
    >
      {names.map((name) => (
        <ListRow
          key={name}
          role="radio"
          title={formatTimeZone(name)}
          isChecked={name === value}
          trailing={name === value && <Icon icon={Check} />}
          onPress={() => selectTimeZone(name)}
        />
      ))}
      {!timeZonesQuery.data && (
        <QueryFallback
          query={timeZonesQuery}
          skeleton={<SkeletonRows rowCount={1} hasAvatar={false} />}
        />
      )}
      {timeZonesQuery.data && names.length === 0 && (
        <EmptyState icon={SearchX} message="No time zone found. Try your capital city." />
      )}
    </Sheet>
  )
}
