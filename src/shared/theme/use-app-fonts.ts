import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After an error the system font applies. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts({ Manrope_400Regular, Manrope_600SemiBold, Manrope_700Bold });
    return isLoaded || error !== null;
}
