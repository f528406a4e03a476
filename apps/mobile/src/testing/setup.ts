import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { cleanup, configure } from '@testing-library/react-native'

import { configureApiClient } from '@/api/client'
import { hideToast } from '@/components/ui/toast-store'
import { clearMemberStores } from '@/features/session/member-store'
import { queryClient } from '@/lib/query/query-client'

import { STUB_API_URL, stubApi } from './stub-api'

configure({ asyncUtilTimeout: 10_000 })

beforeEach(() => {
  // Requests and timers update the app outside `act`, and tests await the visible result.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  stubApi({})
  configureApiClient({ apiUrl: STUB_API_URL, getToken: () => 'token', onTokenRejected: jest.fn() })
  onlineManager.setOnline(true)
})

afterEach(async () => {
  cleanup()
  hideToast()
  queryClient.clear()
  clearMemberStores()
  await AsyncStorage.clear()
})
