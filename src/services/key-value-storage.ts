/** Text storage that survives a restart. Compatible with zustand's `createJSONStorage`. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}
