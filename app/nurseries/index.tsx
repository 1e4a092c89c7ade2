import { NurseryListContainer } from '@/features/nurseries/NurseryListContainer'
import { SetupAdviceContainer } from '@/features/volume-limit/SetupAdviceContainer'

export default function NurseryListRoute() {
  return (
    <NurseryListContainer
      renderAdvice={(nurseries) => <SetupAdviceContainer nurseries={nurseries} />}
    />
  )
}
