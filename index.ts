import { registerApp } from '@/register-app'
import { createNativeServices } from '@/services/native/create-native-services'

registerApp(createNativeServices())
