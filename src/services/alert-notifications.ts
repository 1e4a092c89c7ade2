export interface AlertNotification {
  /** The same on every channel that delivers the alert. */
  id: string
  title: string
  body: string
  target: AlertTarget | null
}

/** What a tap on the notification opens. */
export interface AlertTarget {
  nurseryId: string
  kind: string
}

/** `required`: the system can still show its prompt. `denied`: only its settings can change it. */
export type NotificationPermission = 'granted' | 'required' | 'denied'

/** How an alert reaches this phone while it is locked. */
export type LockedDelivery =
  | {
      type: 'push'
      getDeviceToken(): Promise<string>
      /** Stops pushes also when the server could not be told of the sign-out. */
      unregister(): Promise<void>
    }
  | {
      type: 'service'
      /** Idempotent. While running, the app's socket and timers continue in the background. */
      setRunning(isRunning: boolean): Promise<void>
      /** The value last given to `setRunning`, also by an earlier process. */
      isRequested(): Promise<boolean>
      isBatteryRestricted(): Promise<boolean>
      requestBatteryExemption(): Promise<void>
    }
  | { type: 'none' }

export interface AlertNotifications {
  lockedDelivery: LockedDelivery
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<void>
  openSettings(): Promise<void>
  /** Does nothing if a notification with the same id has been shown. */
  present(notification: AlertNotification): Promise<void>
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (target: AlertTarget) => void): () => void
}
