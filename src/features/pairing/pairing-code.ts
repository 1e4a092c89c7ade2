import { getRandomValues } from 'expo-crypto'

import { getErrorCode } from '@/api/api-error'
import { proposePairingCode } from '@/api/generated/sdk.gen'

export const PAIRING_CODE_LENGTH = 4
const MAX_PROPOSAL_COUNT = 5

/** `expiresAtMs` is on this device's clock, which may differ from the server's. */
export type LivePairingCode = { code: string; expiresAtMs: number }

function generatePairingCode(): string {
  // 32 random bits make the bias of the remainder about two in a million.
  const [value = 0] = getRandomValues(new Uint32Array(1))
  return String(value % 10 ** PAIRING_CODE_LENGTH).padStart(PAIRING_CODE_LENGTH, '0')
}

/** Registers a random code for this Hub, with a new one after each collision. */
export async function registerPairingCode(proposalCount = 1): Promise<LivePairingCode> {
  try {
    const { data } = await proposePairingCode({
      body: { code: generatePairingCode() },
      retry: 1,
      throwOnError: true,
    })
    const lifetimeMs = Date.parse(data.expiresAt) - Date.parse(data.serverTime)
    return { code: data.code, expiresAtMs: Date.now() + lifetimeMs }
  } catch (error) {
    const isCollision = getErrorCode(error) === 'pairingCodeTaken'
    if (!isCollision || proposalCount >= MAX_PROPOSAL_COUNT) throw error
    return registerPairingCode(proposalCount + 1)
  }
}
