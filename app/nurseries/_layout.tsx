import { Stack } from 'expo-router'

import { useOpenTappedAlert } from '@/features/alerts/use-open-tapped-alert'
import { useOpenPendingInvite } from '@/features/members/use-open-pending-invite'
import { getStackOptions } from '@/theme/stack-options'
import { useTheme } from '@/theme/use-theme'

/** A link into a Nursery gets the list beneath it, for Back. */
export const unstable_settings = { anchor: 'index' }

export default function NurseriesLayout() {
  useOpenTappedAlert()
  useOpenPendingInvite()
  return <Stack screenOptions={{ ...getStackOptions(useTheme()), headerShown: false }} />
}
