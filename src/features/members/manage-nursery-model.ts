import type { NurseryDetails } from '@/api/generated/types.gen'
import type { ConfirmOptions } from '@/services/dialogs'

export type ManageAction = 'replaceHub' | 'removeHub' | 'delete'

const REVOCATION_NOTE = 'loses access and erases its saved sounds.'
const SOUND_NOTE = 'A sound that’s playing carries on until its timer ends or you pause it there.'

export function getConfirmation(action: ManageAction, nursery: NurseryDetails): ConfirmOptions {
  switch (action) {
    case 'replaceHub':
      return {
        title: 'Replace the Hub?',
        message: `Once the new one is paired, the current Hub ${REVOCATION_NOTE} ${SOUND_NOTE}`,
        confirmLabel: 'Replace',
      }
    case 'removeHub':
      return {
        title: 'Remove the Hub?',
        message: `It ${REVOCATION_NOTE} ${SOUND_NOTE}`,
        confirmLabel: 'Remove',
      }
    case 'delete': {
      const hubNote = nursery.hasHub ? ` The Hub is unpaired. ${SOUND_NOTE}` : ''
      return {
        title: `Delete ${nursery.name}?`,
        message: `Its routines, members and Insights are deleted for good.${hubNote}`,
        confirmLabel: 'Delete',
      }
    }
  }
}
