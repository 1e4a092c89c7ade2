import { NurseryListContainer } from '@/features/nurseries/NurseryListContainer'

export default function NurseryListRoute() {
  return <NurseryListContainer />
}
