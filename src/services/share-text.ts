/** Opens the system's share sheet. Resolves whether or not the user shares `message`. */
export type ShareText = (message: string) => Promise<void>
