import { scrubBreadcrumb, scrubEvent } from './scrub-crash-report'

describe('scrubEvent', () => {
  it.each([
    ['a token', 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl'],
    ['an email address', 'parent@example.com'],
    ['a percent-encoded address', 'parent%40example.com'],
    ['a sign-in code', '482 913'],
    ['a pairing code', '4827'],
    ['an invite code', 'ABCD-EFGH'],
  ])('removes %s from messages', (_description, secret) => {
    const text = `Failed for ${secret} today`

    const event = scrubEvent({
      type: undefined,
      message: text,
      exception: { values: [{ value: text }] },
    })

    expect(event.message).toBe('Failed for [redacted] today')
    expect(event.exception?.values?.[0]?.value).toBe('Failed for [redacted] today')
  })

  it('drops the user, the request and extra data', () => {
    const event = scrubEvent({
      type: undefined,
      user: { email: 'parent@example.com' },
      request: { headers: { Authorization: 'Bearer secret' } },
      extra: { samples: [0.1, 0.2] },
    })

    expect(JSON.stringify(event)).toBe('{}')
  })

  it('keeps the stack trace', () => {
    const stacktrace = { frames: [{ filename: 'main.jsbundle', lineno: 4827 }] }

    const event = scrubEvent({ type: undefined, exception: { values: [{ stacktrace }] } })

    expect(event.exception?.values?.[0]?.stacktrace).toEqual(stacktrace)
  })
})

describe('scrubBreadcrumb', () => {
  it("keeps only a request's method and status", () => {
    const data = { method: 'GET', status_code: 200, url: 'https://api.test/invites/ABCDEFGH' }

    expect(scrubBreadcrumb({ type: 'http', data }).data).toEqual({
      method: 'GET',
      status_code: 200,
    })
  })

  it('drops what was logged', () => {
    const breadcrumb = { category: 'console', message: '482913', data: { arguments: ['482913'] } }

    expect(scrubBreadcrumb(breadcrumb)).toEqual({ category: 'console' })
  })
})
