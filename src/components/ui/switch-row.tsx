import type { LucideIcon } from 'lucide-react-native'
import { Switch } from 'react-native'

import { useTheme } from '@/theme/use-theme'

import { ListRow } from './list-row'
import { Spinner } from './spinner'

type SwitchRowProps = {
  title: string
  subtitle?: string
  icon?: LucideIcon
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  isPending?: boolean
}

export function SwitchRow({ value, onChange, isDisabled, isPending, ...rowProps }: SwitchRowProps) {
  const { colors, scheme } = useTheme()
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {isPending && <Spinner />}
          <Switch
            aria-label={rowProps.title}
            disabled={isDisabled || isPending}
            onValueChange={onChange}
            thumbColor={scheme === 'hub' ? colors.secondaryText : '#ffffff'}
            trackColor={{
              false: scheme === 'hub' ? colors.fill : '#78788066',
              true: colors.success,
            }}
            value={value}
          />
        </>
      }
    />
  )
}
