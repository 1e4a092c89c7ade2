import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'

import { getErrorMessage } from '@/api/error-messages'
import { getAccountOptions, updateAccountMutation } from '@/api/generated/@tanstack/react-query.gen'
import { signOutEverywhere } from '@/api/generated/sdk.gen'
import { NameSheet } from '@/components/common/name-sheet'
import { showToast } from '@/lib/toast'
import { openUrl } from '@/remote/open-url'
import { useConfirmedAction } from '@/remote/use-confirmed-action'
import { useServices } from '@/services/services-context'
import { clearSession, endSession, signInAsHub } from '@/stores/session-store'
import { useSettingsStore } from '@/stores/settings-store'

import { type AccountAction, CONFIRMATIONS } from './account-model'
import { AccountView } from './AccountView'

export function AccountContainer() {
  const { deviceKind, legalUrls } = useServices()
  const queryClient = useQueryClient()
  const query = useQuery(getAccountOptions())
  const appearance = useSettingsStore((state) => state.appearance)
  const setAppearance = useSettingsStore((state) => state.setAppearance)
  const [isEditingName, setIsEditingName] = useState(false)
  const { pendingId, confirmAndRun } = useConfirmedAction<AccountAction>()
  const update = useMutation({
    ...updateAccountMutation(),
    onSuccess(profile) {
      queryClient.setQueryData(getAccountOptions().queryKey, (old) => old && { ...old, ...profile })
      setIsEditingName(false)
      showToast('Name saved', 'success')
    },
  })

  const actions: Record<AccountAction, () => Promise<void>> = {
    useAsHub: () => signInAsHub(deviceKind),
    signOut: async () => endSession(),
    async signOutEverywhere() {
      await signOutEverywhere({ throwOnError: true })
      clearSession()
    },
  }

  return (
    <>
      <AccountView
        account={query.data}
        errorMessage={query.isError ? getErrorMessage(query.error) : null}
        isRetrying={query.isFetching}
        appearance={appearance}
        pendingAction={pendingId}
        onRetry={() => void query.refetch()}
        onEditName={() => setIsEditingName(true)}
        onOpenStore={() => router.push('/store')}
        onOpenCredits={() => router.push('/store/credits')}
        onChangeAppearance={setAppearance}
        onAction={(id) => confirmAndRun({ id, confirmation: CONFIRMATIONS[id], run: actions[id] })}
        onOpenLegalPage={(page) => openUrl(legalUrls[page])}
        onOpenDeletion={() => router.push('/account/delete')}
      />
      <NameSheet
        isOpen={isEditingName}
        title="Your name"
        subtitle="The owners of Nurseries you join see it."
        savedName={query.data?.displayName ?? ''}
        isSaving={update.isPending}
        error={update.error}
        onSave={(displayName) => update.mutate({ body: { displayName } })}
        onClose={() => setIsEditingName(false)}
      />
    </>
  )
}
