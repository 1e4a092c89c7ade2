import { useKeepAwake } from 'expo-keep-awake'
import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'

import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'
import { useServices } from '@/services/services-context'

import { isCaptureAvailable } from './monitor-model'
import { MonitorView } from './MonitorView'
import { useIsAppInForeground, useRemoteMonitor } from './use-remote-monitor'

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

export function MonitorContainer() {
  const { capturePermissions, VideoView } = useServices()
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  const isFocused = useIsFocused()
  const isInForeground = useIsAppInForeground()
  const isVisible = isFocused && isInForeground && isCaptureAvailable(status)
  const monitor = useRemoteMonitor(nursery.id, isVisible)
  const state = useStore(monitor.store)
  const track = state.videoTrack

  return (
    <>
      {state.isVideoLive && <KeepAwake />}
      <MonitorView
        nurseryName={nursery.name}
        status={status}
        monitor={state}
        video={track && <VideoView key={track.id} track={track} />}
        onListenChange={monitor.setListening}
        onTalkHoldChange={monitor.setTalkHeld}
        onSwitchCamera={monitor.switchCamera}
        onOpenSettings={() => void capturePermissions.openSettings()}
      />
    </>
  )
}
