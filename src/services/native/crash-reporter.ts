import * as Sentry from '@sentry/react-native'

import { scrubBreadcrumb, scrubEvent } from '@/lib/scrub-crash-report'

/** Starts Sentry if `dsn` is set, and returns the function that reports a caught error. */
export function startCrashReporter(dsn: string | undefined): (error: unknown) => void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      // Breadcrumbs recorded by the native SDKs do not pass through `beforeBreadcrumb`.
      enableNetworkBreadcrumbs: false,
      beforeBreadcrumb: scrubBreadcrumb,
      beforeSend: scrubEvent,
    })
  }
  return (error) => void Sentry.captureException(error)
}
