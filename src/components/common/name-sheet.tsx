import { useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { TextField } from '@/components/ui/text-field'

export type NameSheetProps = {
  isOpen: boolean
  title: string
  subtitle: string
  savedName: string
  isSaving: boolean
  /** The failure of the latest save. */
  error: Error | null
  onSave: (name: string) => void
  onClose: () => void
}

/** Keeps an unsaved name while it is closed. Only the server can count emoji as one character. */
export function NameSheet({ savedName, isSaving, error, onSave, ...sheetProps }: NameSheetProps) {
  const [draft, setDraft] = useState<string | null>(null)
  const name = draft ?? savedName
  const errorMessage =
    getErrorCode(error) === 'invalidRequest'
      ? 'Use a name of 1 to 30 characters.'
      : error && getErrorMessage(error)

  return (
    <Sheet {...sheetProps} isPadded>
      <TextField
        label="Name"
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        error={errorMessage}
        hint="Up to 30 characters."
        onChangeText={setDraft}
        onSubmitEditing={() => onSave(name)}
        readOnly={isSaving}
        value={name}
      />
      <Button label="Save" isPending={isSaving} onPress={() => onSave(name)} />
    </Sheet>
  )
}
