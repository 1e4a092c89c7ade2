export { CreditPacksContainer as default } from '@/features/billing/CreditPacksContainer'
