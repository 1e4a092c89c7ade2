import '@expo/metro-runtime'

import { registerApp } from '@/register-app'

import { createPreviewServices } from './create-preview-services'

registerApp(createPreviewServices())
