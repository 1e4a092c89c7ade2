import type { HubDependencies } from './hub-dependencies'

export type HubRecordDependencies = Pick<HubDependencies, 'hubId' | 'reportError' | 'storage'>

/** A JSON record on the device that belongs to one device session. Neither method rejects. */
export interface HubRecord<Fields> {
  /** Resolves to null when the record is missing, unreadable, or of another version or session. */
  load(): Promise<Fields | null>
  save(fields: Fields): Promise<void>
}

export function createHubRecord<Fields extends object>(
  key: string,
  version: number,
  { hubId, reportError, storage }: HubRecordDependencies,
): HubRecord<Fields> {
  return {
    async load() {
      try {
        const record = JSON.parse((await storage.getItem(key)) ?? 'null')
        return record?.version === version && record.hubId === hubId ? record : null
      } catch (error) {
        reportError(error)
        return null
      }
    },
    save: (fields) =>
      storage.setItem(key, JSON.stringify({ version, hubId, ...fields })).catch(reportError),
  }
}
