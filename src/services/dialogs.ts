export type ConfirmOptions = {
  title: string
  message?: string
  confirmLabel: string
  /** Defaults to "Cancel". */
  cancelLabel?: string
  isDestructive?: boolean
}

export type Dialogs = {
  /** Resolves to true if the user confirms, and to false if they cancel or dismiss the alert. */
  confirm: (options: ConfirmOptions) => Promise<boolean>
}
