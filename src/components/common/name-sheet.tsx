import { useState } from 'react'

import { getNameErrorMessage } from '@/api/error-messages'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { TextField } from '@/components/ui/text-field'

export type NameSheetProps = {
  isOpen: boolean
  title: string
  subtitle: string
  savedName: string
  isSaving: boolean
  /** The failure of the latest save, or null. */
  error: unknown
  onSave: (name: string) => void
  onClose: () => void
}

/** Keeps an unsaved name while it is closed, until `savedName` changes. */
export function NameSheet({ savedName, isSaving, error, onSave, ...sheetProps }: NameSheetProps) {
  const [draft, setDraft] = useState({ savedName, name: savedName })
  if (draft.savedName !== savedName) setDraft({ savedName, name: savedName })
  const { name } = draft
  const [submittedName, setSubmittedName] = useState(savedName)

  function submitName() {
    setSubmittedName(name)
    onSave(name)
  }

  return (
    <Sheet {...sheetProps} isPadded>
      <TextField
        label="Name"
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        error={error && name === submittedName ? getNameErrorMessage(error) : null}
        hint="Up to 30 characters."
        onChangeText={(text) => setDraft({ savedName, name: text })}
        onSubmitEditing={submitName}
        readOnly={isSaving}
        submitBehavior="submit"
        value={name}
      />
      <Button label="Save" isPending={isSaving} onPress={submitName} />
    </Sheet>
  )
}
