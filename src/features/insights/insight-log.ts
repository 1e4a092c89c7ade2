import type { InsightBatch } from '@/api/generated/types.gen'
import type { HubDependencies } from '@/hub/hub-dependencies'

const STORAGE_KEY = 'insights'
const STORAGE_VERSION = 1

export type InsightEvent = InsightBatch['events'][number]

/** What the Hub keeps until the server has it. Times are server time. */
export interface InsightLog {
  /** Null while Insights are off or the Hub is unpaired. */
  nurseryId: string | null
  pendingEvents: InsightEvent[]
  /** `lastSeenAt` ends the period if the app is killed. */
  openPeriod: { startId: string; soundId: string; lastSeenAt: number } | null
}

export function createInsightLog(nurseryId: string | null): InsightLog {
  return { nurseryId, pendingEvents: [], openPeriod: null }
}

export async function loadInsightLog({
  storage,
  reportError,
}: HubDependencies): Promise<InsightLog> {
  try {
    const record = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null')
    if (record?.version === STORAGE_VERSION) return record.log
  } catch (error) {
    reportError(error)
  }
  return createInsightLog(null)
}

export function saveInsightLog({ storage, reportError }: HubDependencies, log: InsightLog): void {
  const record = JSON.stringify({ version: STORAGE_VERSION, log })
  storage.setItem(STORAGE_KEY, record).catch(reportError)
}
