import MapPin from 'lucide-react-native/icons/map-pin'
import Navigation from 'lucide-react-native/icons/navigation'

import type { SharedLocation } from '@/api/generated'

import { CardFrame } from './CardFrame'
import { CardLink } from './CardLink'
import { buildMapUrl, formatCoordinates } from './locations'

export function LocationContent({ location }: { location: SharedLocation }) {
  const subtitle = [location.address, formatCoordinates(location)].filter(Boolean).join('\n')
  return (
    <CardFrame icon={MapPin} title={location.name ?? 'Location'} subtitle={subtitle}>
      <CardLink icon={Navigation} label="Open in Maps" url={buildMapUrl(location)} />
    </CardFrame>
  )
}
