import { Geist_300Light } from '@expo-google-fonts/geist/300Light'
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular'
import { useFonts } from 'expo-font'

/** Loads the typefaces. Returns true once loading has ended; on failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Geist_300Light,
    Geist_400Regular,
    Geist_500Medium,
    Geist_600SemiBold,
    GeistMono_400Regular,
  })
  return isLoaded || error !== null
}
