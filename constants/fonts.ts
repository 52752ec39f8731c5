// Each weight is imported by its own path, so that only these four files are bundled.
import { Alexandria_600SemiBold } from '@expo-google-fonts/alexandria/600SemiBold';
import { Alexandria_700Bold } from '@expo-google-fonts/alexandria/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

import { FONTS } from './design-tokens';

export const FONT_ASSETS = {
  [FONTS.headingBold]: Alexandria_700Bold,
  [FONTS.headingSemiBold]: Alexandria_600SemiBold,
  [FONTS.regular]: IBMPlexSansArabic_400Regular,
  [FONTS.semiBold]: IBMPlexSansArabic_600SemiBold,
};
