import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import {
  requestEmailCodeMutation,
  verifyEmailCodeMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { clamp } from '@/lib/clamp'
import { showToast } from '@/lib/toast'
import { useNow } from '@/lib/use-now'
import { startUserSession } from '@/stores/session-store'

import { RESEND_COOLDOWN_MS } from './auth-model'
import { CodeEntryView } from './CodeEntryView'

export function CodeEntryContainer({ email }: { email: string }) {
  const nowMs = useNow()
  const [sentAtMs, setSentAtMs] = useState(nowMs)
  const [code, setCode] = useState('')
  const [error, setError] = useState<string | null>(null)

  const verification = useMutation({
    ...verifyEmailCodeMutation(),
    onMutate: () => setError(null),
    onSuccess: startUserSession,
    onError(verificationError) {
      setError(getErrorMessage(verificationError))
      // After any other failure the code may still be right, so it stays for another try.
      if (getErrorCode(verificationError) === 'emailCodeInvalid') setCode('')
    },
  })

  const resend = useMutation({
    ...requestEmailCodeMutation(),
    onSuccess() {
      setSentAtMs(nowMs)
      handleChangeCode('')
      showToast('New code sent', 'success')
    },
    onError: (resendError) => setError(getErrorMessage(resendError)),
  })

  function handleChangeCode(nextCode: string) {
    setCode(nextCode)
    setError(null)
  }

  function handleSubmit(enteredCode: string) {
    if (!verification.isPending) verification.mutate({ body: { email, code: enteredCode } })
  }

  return (
    <CodeEntryView
      email={email}
      code={code}
      error={error}
      isVerifying={verification.isPending}
      isResending={resend.isPending}
      cooldownMs={clamp(sentAtMs + RESEND_COOLDOWN_MS - nowMs, 0, RESEND_COOLDOWN_MS)}
      onChangeCode={handleChangeCode}
      onSubmit={handleSubmit}
      onResend={() => resend.mutate({ body: { email } })}
    />
  )
}
