import { requestPermissionsAsync } from 'expo-notifications'
import { createElement } from 'react'
import { AppRegistry, Platform, ToastAndroid } from 'react-native'
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget'

import { quickActionsModule } from '../../../modules/quick-actions'
import type { AndroidHost, AppleHost, QuickActionHost, SurfaceRequest } from '../quick-action-host'
import { NurseryWidget } from './NurseryWidget'

const WIDGET_NAME = 'NurseryWidget'

const appleHost: AppleHost = {
  platform: 'apple',
  shareSettings: (shared) =>
    quickActionsModule.shareSettings(shared?.token ?? null, shared?.settings ?? null),
  reloadWidgets: () => quickActionsModule.reloadWidgets(),
}

const androidHost: AndroidHost = {
  platform: 'android',
  registerHandler(handler) {
    function handleTask({ tapId, ...request }: SurfaceRequest & { tapId: number }) {
      const isUnreported = quickActionsModule.claimTap(tapId)
      // A shortcut's outcome is a toast, which must not appear twice.
      return handler({ ...request, isShortcut: request.isShortcut && isUnreported })
    }

    AppRegistry.registerHeadlessTask('QuickActionTask', () => handleTask)
    // Called when a widget is added, resized or removed. Taps arrive as `QuickActionTask`.
    registerWidgetTaskHandler(() =>
      handler({ action: 'refresh', isShortcut: false, requestedAtMs: Date.now() }),
    )
  },
  hasWidget: async () => (await getWidgetInfo(WIDGET_NAME)).length > 0,
  async showWidget(content) {
    await quickActionsModule.grantWidgetImageAccess()
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => createElement(NurseryWidget, { content }),
    })
  },
  showNotification: (content) =>
    quickActionsModule.showNotification(
      content && {
        title: content.headline,
        text: content.status,
        subText: content.title,
        checkedAtMs: content.checkedAtMs ?? Date.now(),
        color: content.colors.accent,
        buttons: content.buttons,
      },
    ),
  setShortcuts: (buttons) => quickActionsModule.setShortcuts(buttons),
  scheduleRefresh: (delayMs) => quickActionsModule.scheduleRefresh(delayMs),
  showToast: (message) => ToastAndroid.show(message, ToastAndroid.LONG),
  requestNotificationPermission: async () => (await requestPermissionsAsync()).granted,
}

export const quickActionHost: QuickActionHost = Platform.OS === 'ios' ? appleHost : androidHost
