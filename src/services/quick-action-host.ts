export type QuickAction = 'play' | 'pause' | 'addTime' | 'startQuickTimer'

export type QuickActionButton = { action: QuickAction; label: string }

/** What the Android widget and the notification show. Colours are `#rrggbb`. */
export type SurfaceContent = {
  /** The Nursery's name. */
  title: string
  headline: string
  status: string
  /** When the Hub's state was asked for. Null when there is no Hub to ask. */
  checkedAtMs: number | null
  /** The main one first. At most three, the limit of a notification. */
  buttons: QuickActionButton[]
  addStepMin: number
  colors: Record<'background' | 'fill' | 'text' | 'secondaryText' | 'accent' | 'status', string>
}

/** A tap on an Android surface, or its scheduled refresh. */
export type SurfaceRequest = {
  action: QuickAction | 'refresh'
  isShortcut: boolean
  requestedAtMs: number
}

/** Apple's extensions are Swift and call the server themselves. */
export type AppleHost = {
  platform: 'apple'
  /** `settings` is JSON. Null signs the extensions and the watch out. */
  shareSettings: (shared: { token: string; settings: string } | null) => Promise<void>
  reloadWidgets: () => Promise<void>
}

/** Android's surfaces call the app's JavaScript, which starts without a screen if it has to. */
export type AndroidHost = {
  platform: 'android'
  /** Must be called while the bundle loads. */
  registerHandler: (handler: (request: SurfaceRequest) => Promise<void>) => void
  hasWidget: () => Promise<boolean>
  showWidget: (content: SurfaceContent) => Promise<void>
  /** Null removes the notification. */
  showNotification: (content: SurfaceContent | null) => Promise<void>
  setShortcuts: (buttons: QuickActionButton[]) => Promise<void>
  /** Replaces the pending refresh. Null cancels it. */
  scheduleRefresh: (delayMs: number | null) => Promise<void>
  showToast: (message: string) => void
  requestNotificationPermission: () => Promise<boolean>
}

/** The widgets, controls, watch and shortcuts of this device's system. */
export type QuickActionHost = AppleHost | AndroidHost
