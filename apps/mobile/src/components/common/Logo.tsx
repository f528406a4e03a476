import Svg, { Path, Rect } from 'react-native-svg'

export function Logo() {
  return (
    <Svg width={56} height={56} viewBox="0 0 64 64" role="img" aria-label="Baton">
      <Rect width={64} height={64} rx={16} fill="#262626" />
      <Path d="M20 15h14a7.5 7.5 0 0 1 0 15H12.5v-7.5A7.5 7.5 0 0 1 20 15z" fill="#a78bfa" />
      <Path d="M30 34h14a7.5 7.5 0 0 1 7.5 7.5V49H30a7.5 7.5 0 0 1 0-15z" fill="#ffffff" />
    </Svg>
  )
}
