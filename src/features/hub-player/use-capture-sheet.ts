import { useEffect, useState } from 'react'

import { useHubRuntime, useHubState } from '@/hub/hub-runtime-context'
import type { CaptureDevice } from '@/services/capture-permissions'
import { useServices } from '@/services/services-context'

import type { CaptureSheetProps } from './CaptureSheet'

const CLOSE_TIMEOUT_MS = 30_000

/** The sheet closes by itself, so that a child never finds it open. */
export function useCaptureSheet(): { sheet: CaptureSheetProps; openSheet: () => void } {
  const { capturePermissions, reportError } = useServices()
  const runtime = useHubRuntime()
  const device = useHubState((state) => state.device)
  const captureConsent = useHubState((state) => state.captureConsent)
  const [isOpen, setIsOpen] = useState(false)
  const [deniedDevice, setDeniedDevice] = useState<CaptureDevice | null>(null)

  useEffect(() => {
    if (!isOpen) return
    const timeout = setTimeout(() => setIsOpen(false), CLOSE_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [isOpen, captureConsent, deniedDevice])

  return {
    openSheet() {
      setDeniedDevice(null)
      setIsOpen(true)
    },
    sheet: {
      isOpen,
      device,
      deniedDevice,
      onChange(changedDevice, isEnabled) {
        runtime
          .setCaptureConsent(changedDevice, isEnabled)
          .then((isApplied) => setDeniedDevice(isApplied ? null : changedDevice), reportError)
      },
      onOpenSettings: () => void capturePermissions.openSettings(),
      onClose: () => setIsOpen(false),
    },
  }
}
