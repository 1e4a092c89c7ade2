import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { render } from '@testing-library/react-native'
import type { PropsWithChildren, ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'
import { connectHttpClient } from '@/stores/restore-app-state'

import { createTestServices } from './create-test-services'

export async function renderWithProviders(
  element: ReactElement,
  overrides: Partial<Services> = {},
) {
  const services = createTestServices(overrides)
  connectHttpClient(services.apiUrl)
  const queryClient = new QueryClient({
    // A finite gcTime leaves a timer running after the test.
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  })

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    )
  }

  return { ...(await render(element, { wrapper: Providers })), services, queryClient }
}
