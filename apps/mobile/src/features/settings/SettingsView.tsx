import LogOut from 'lucide-react-native/icons/log-out'
import { View } from 'react-native'

import type { AccountResponse } from '@/api/generated'
import { ConnectionBanner } from '@/components/common/ConnectionBanner'
import { GroupTitle } from '@/components/ui/GroupTitle'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl'
import { TabHeader } from '@/components/ui/TabHeader'
import type { ThemePreference } from '@/theme/theme-store'

import { NotificationGroup } from './NotificationGroup'
import { ProfileGroup } from './ProfileGroup'
import { WorkspaceGroup } from './WorkspaceGroup'

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

interface SettingsViewProps {
  account: AccountResponse
  themePreference: ThemePreference
  onChangeTheme: (preference: ThemePreference) => void
  onSignOut: () => void
}

export function SettingsView({
  account,
  themePreference,
  onChangeTheme,
  onSignOut,
}: SettingsViewProps) {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ConnectionBanner isInset />
      <ScreenScrollView>
        <ProfileGroup account={account} />
        <NotificationGroup />
        <View>
          <GroupTitle title="Theme" />
          <SegmentedControl
            label="Theme"
            segments={THEME_SEGMENTS}
            value={themePreference}
            onChange={onChangeTheme}
          />
        </View>
        <WorkspaceGroup />
        <ListGroup>
          <ListRow title="Sign out" icon={LogOut} color="error" onPress={onSignOut} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  )
}
