import type { LucideIcon } from 'lucide-react-native'

import { useServices } from '@/services/services-context'
import { useTheme } from '@/theme/use-theme'

import { ListRow } from './list-row'
import { Spinner } from './spinner'

type SwitchRowProps = {
  title: string
  subtitle?: string
  icon: LucideIcon
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  isPending?: boolean
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  isPending,
  icon,
  ...rowProps
}: SwitchRowProps) {
  const { Switch } = useServices()
  const { colors, scheme } = useTheme()
  return (
    <ListRow
      {...rowProps}
      // The spinner takes the icon's space, so that the text does not reflow.
      icon={isPending ? undefined : icon}
      leading={isPending && <Spinner />}
      trailing={
        <Switch
          aria-label={rowProps.title}
          disabled={isDisabled || isPending}
          onValueChange={onChange}
          thumbColor={
            scheme === 'hub' ? (value ? colors.background : colors.secondaryText) : '#ffffff'
          }
          trackColor={{
            false: scheme === 'hub' ? colors.fill : '#78788066',
            true: colors.success,
          }}
          value={value}
        />
      }
    />
  )
}
