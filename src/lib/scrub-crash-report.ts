import type { Breadcrumb, ErrorEvent } from '@sentry/react-native'

const SENSITIVE_PATTERNS = [
  // Session tokens.
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // Email addresses, also when percent-encoded.
  /[^\s"'<>=/]+(@|%40)[^\s"'<>&]+/g,
  // Sign-in and pairing codes.
  /\b(\d{3}[ -]?\d{3}|\d{4})\b/g,
  // Invite codes.
  /\b[A-Z\d]{4}-?[A-Z\d]{4}\b/g,
]

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text)
  )
}

/** Keeps what happened and when. Messages, URLs and labels can hold what a user typed. */
export function scrubBreadcrumb({
  category,
  data,
  level,
  timestamp,
  type,
}: Breadcrumb): Breadcrumb {
  return {
    category,
    level,
    timestamp,
    type,
    data: type === 'http' ? { method: data?.method, status_code: data?.status_code } : undefined,
  }
}

/** Keeps stack traces and device facts, and removes tokens, addresses and codes. */
export function scrubEvent({ user, request, extra, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: redactText(event.message),
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  }
}
