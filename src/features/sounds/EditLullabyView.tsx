import Trash from 'lucide-react-native/icons/trash'

import { Button } from '@/components/ui/button'
import { FieldMessage } from '@/components/ui/field-message'
import { Sheet } from '@/components/ui/sheet'
import { TextField } from '@/components/ui/text-field'

export type EditLullabyViewProps = {
  title: string
  pendingChange: 'rename' | 'delete' | null
  renameError: string | null
  deleteError: string | null
  onTitleChange: (title: string) => void
  onSave: () => void
  onDelete: () => void
  onClose: () => void
}

export function EditLullabyView({
  title,
  pendingChange,
  renameError,
  deleteError,
  onTitleChange,
  onSave,
  onDelete,
  onClose,
}: EditLullabyViewProps) {
  return (
    <Sheet isOpen isPadded title="Edit lullaby" onClose={onClose}>
      <TextField
        label="Name"
        value={title}
        error={renameError}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={onTitleChange}
        onSubmitEditing={onSave}
      />
      <Button
        label="Save"
        isPending={pendingChange === 'rename'}
        isDisabled={pendingChange === 'delete'}
        onPress={onSave}
      />
      <Button
        label="Delete lullaby"
        variant="danger"
        icon={Trash}
        isPending={pendingChange === 'delete'}
        isDisabled={pendingChange === 'rename'}
        onPress={onDelete}
      />
      <FieldMessage error={deleteError} />
    </Sheet>
  )
}
