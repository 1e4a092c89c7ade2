import { randomUUID } from 'node:crypto'

import { ofetch } from 'ofetch'

import type { StackAddresses } from './device'

type Entitlement = { tier: 'free' | 'monthly' | 'lifetime'; credits?: number; expiresAt?: string }

export function getStackAddresses(): StackAddresses {
  const apiUrl = process.env.E2E_API_URL
  const previewUrl = process.env.E2E_PREVIEW_URL
  if (!apiUrl || !previewUrl) throw new Error('E2E_API_URL and E2E_PREVIEW_URL must be set')
  return { apiUrl, previewUrl }
}

export function createEmailAddress(): string {
  return `parent-${randomUUID()}@example.com`
}

export async function getSignInCode(email: string): Promise<string> {
  const emails = await ofetch<{ code: string }[]>('/dev/emails', {
    baseURL: getStackAddresses().apiUrl,
    query: { to: email },
  })
  const latestEmail = emails.at(-1)
  if (!latestEmail) throw new Error(`The inbox has no email to ${email}`)
  return latestEmail.code
}

export async function setEntitlement(email: string, entitlement: Entitlement): Promise<void> {
  await ofetch('/dev/entitlements', {
    baseURL: getStackAddresses().apiUrl,
    method: 'PUT',
    body: { email, ...entitlement },
  })
}

export async function listPushTitles(email: string): Promise<string[]> {
  const pushes = await ofetch<{ title: string }[]>('/dev/pushes', {
    baseURL: getStackAddresses().apiUrl,
    query: { to: email },
  })
  return pushes.map(({ title }) => title)
}
