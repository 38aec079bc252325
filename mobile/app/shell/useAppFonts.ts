// The package's index would bundle all eighteen weights.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fonts } from '@/constants/theme';

/** Loads the bundled fonts and returns whether loading has ended. A failure leaves system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semiBold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    [fonts.extraBold]: Inter_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
