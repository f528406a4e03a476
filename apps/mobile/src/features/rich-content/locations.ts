import { Platform } from 'react-native'

import type { SharedLocation } from '@/api/generated'

// Five decimal places locate a point to about a metre.
const COORDINATE_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 5 })

export function formatCoordinates({ latitude, longitude }: SharedLocation): string {
  return `${COORDINATE_FORMAT.format(latitude)}, ${COORDINATE_FORMAT.format(longitude)}`
}

export function buildMapUrl({ latitude, longitude, name }: SharedLocation): string {
  const point = `${latitude},${longitude}`
  if (Platform.OS === 'android') return `geo:${point}?q=${point}`
  return `https://maps.apple.com/?ll=${point}&q=${encodeURIComponent(name ?? 'Location')}`
}
