import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'

import { requestEmailCodeMutation } from '@/api/generated/@tanstack/react-query.gen'

import { getEmailErrorMessage, INVALID_EMAIL_MESSAGE, parseEmail } from './auth-model'
import { EmailEntryView } from './EmailEntryView'

export function EmailEntryContainer() {
  const [text, setText] = useState('')
  const [error, setError] = useState<string | null>(null)
  const codeRequest = useMutation(requestEmailCodeMutation())

  function handleChangeEmail(nextText: string) {
    setText(nextText)
    setError(null)
  }

  function handleSubmit() {
    if (codeRequest.isPending) return
    const email = parseEmail(text)
    if (!email) return setError(INVALID_EMAIL_MESSAGE)

    setError(null)
    codeRequest.mutate(
      { body: { email } },
      {
        onSuccess: () => router.navigate({ pathname: '/sign-in/code', params: { email } }),
        onError: (requestError) => setError(getEmailErrorMessage(requestError)),
      },
    )
  }

  return (
    <EmailEntryView
      email={text}
      error={error}
      isPending={codeRequest.isPending}
      onChangeEmail={handleChangeEmail}
      onSubmit={handleSubmit}
    />
  )
}
