import { Linking } from 'react-native'

import { showToast } from '@/lib/toast'

/** Opens `url` outside the app, and shows `failureMessage` if no app can handle it. */
export function openUrl(url: string, failureMessage = 'Couldn’t open that page.'): void {
  Linking.openURL(url).catch(() => showToast(failureMessage, 'danger'))
}
