import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'

import { hasVolumeControl } from '@/playback/music-sound'
import { useNursery } from '@/remote/nursery-context'
import { showPlanLimit } from '@/remote/plan-limit'
import { sendAddTime } from '@/remote/send-add-time'
import { sendVolume } from '@/remote/send-volume'
import { getTimerOptions, type TimerOption } from '@/remote/timer-model'
import { useGoToSound } from '@/remote/use-go-to-sound'
import { useNurseryControl } from '@/remote/use-nursery-control'
import { useSettingsStore } from '@/stores/settings-store'

import { hasStarted } from './player-model'
import { PlayerView } from './PlayerView'
import { TimerSheet } from './TimerSheet'

export function PlayerContainer({ overlay }: { overlay?: ReactNode }) {
  const nursery = useNursery()
  const control = useNurseryControl(nursery)
  const { playback, soundId } = control.status
  // A routine's run keeps the routine's fade length.
  const fadeSec = playback?.routineId ? playback.fadeSec : nursery.fadeSec
  const goTo = useGoToSound()
  const addStepMin = useSettingsStore((state) => state.addStepMin)
  const [isTimerOpen, setIsTimerOpen] = useState(false)

  function selectTimer({ timerMin, isLocked }: TimerOption) {
    const allNight = timerMin === null
    const setTimer = () => control.onCommand({ type: 'setTimer', timerMin, allNight })
    setIsTimerOpen(false)
    if (isLocked) showPlanLimit(allNight ? 'allNight' : 'longTimer', nursery.role, setTimer)
    else setTimer()
  }

  function stopSound() {
    setIsTimerOpen(false)
    control.onCommand({ type: 'stop' })
  }

  return (
    <>
      <PlayerView
        {...control}
        nursery={nursery}
        goTo={goTo}
        overlay={overlay}
        addStepMin={addStepMin}
        onAddTime={() => void sendAddTime(nursery, addStepMin)}
        onVolumeChange={(volume) => void sendVolume(nursery.id, volume)}
        onOpenTimer={() => setIsTimerOpen(true)}
        onPairHub={() => router.push({ pathname: '/add-hub', params: { nurseryId: nursery.id } })}
        onBack={() => router.dismissTo('/nurseries')}
      />
      <TimerSheet
        isOpen={isTimerOpen}
        options={getTimerOptions(playback, nursery.limits)}
        fadeSec={hasVolumeControl(soundId) ? fadeSec : null}
        canStop={hasStarted(control.status)}
        onSelect={selectTimer}
        onStop={stopSound}
        onClose={() => setIsTimerOpen(false)}
      />
    </>
  )
}
