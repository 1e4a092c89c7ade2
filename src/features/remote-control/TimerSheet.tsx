import Lock from 'lucide-react-native/icons/lock'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Square from 'lucide-react-native/icons/square'
import Timer from 'lucide-react-native/icons/timer'

import { ListRow } from '@/components/ui/list-row'
import { SelectionMark } from '@/components/ui/selection-mark'
import { Sheet } from '@/components/ui/sheet'
import { describeFade, type TimerOption } from '@/remote/timer-model'
import { useTheme } from '@/theme/use-theme'

type TimerSheetProps = {
  isOpen: boolean
  options: TimerOption[]
  fadeSec: number | null
  canStop: boolean
  onSelect: (option: TimerOption) => void
  onStop: () => void
  onClose: () => void
}

export function TimerSheet({
  isOpen,
  options,
  fadeSec,
  canStop,
  onSelect,
  onStop,
  onClose,
}: TimerSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Sleep timer" subtitle={describeFade(fadeSec)} onClose={onClose}>
      {options.map((option) => (
        <TimerRow key={option.label} option={option} onPress={() => onSelect(option)} />
      ))}
      {canStop && <ListRow title="Stop" icon={Square} isDestructive onPress={onStop} />}
    </Sheet>
  )
}

function TimerRow({ option, onPress }: { option: TimerOption; onPress: () => void }) {
  const { colors } = useTheme()
  const { label, timerMin, isSelected, isLocked } = option
  const padlock = isLocked ? <Lock color={colors.secondaryText} size={18} /> : null

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={isLocked ? `${label}, locked` : label}
      title={label}
      subtitle={timerMin === null ? 'Plays until you stop it' : undefined}
      icon={timerMin === null ? MoonStar : Timer}
      trailing={isSelected ? <SelectionMark isSelected /> : padlock}
      onPress={onPress}
    />
  )
}
