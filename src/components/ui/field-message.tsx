import { Text } from './text'
import { useAnnouncement } from './use-announcement'

type FieldMessageProps = { error?: string | null; hint?: string }

/** The line below a field: its error if it has one, else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error)
  if (error)
    return (
      <Text variant="secondary" color="danger" role="alert">
        {error}
      </Text>
    )
  return hint ? <Text variant="secondary">{hint}</Text> : null
}
