import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_400Regular_Italic } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular_Italic';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_700Bold_Italic } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold_Italic';
import { Cardo_400Regular } from '@expo-google-fonts/cardo/400Regular';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_700Bold } from '@expo-google-fonts/noto-sans-hebrew/700Bold';
import { NotoSerifHebrew_700Bold } from '@expo-google-fonts/noto-serif-hebrew/700Bold';

/** Bundled font files by the family name that styles use. */
export const FONT_ASSETS = {
  'Atkinson-Regular': AtkinsonHyperlegibleNext_400Regular,
  'Atkinson-Italic': AtkinsonHyperlegibleNext_400Regular_Italic,
  'Atkinson-Bold': AtkinsonHyperlegibleNext_700Bold,
  'Atkinson-BoldItalic': AtkinsonHyperlegibleNext_700Bold_Italic,
  'Cardo-Regular': Cardo_400Regular,
  'NotoSerif-Bold': NotoSerifHebrew_700Bold,
  'EzraSIL-Regular': require('../assets/fonts/SILEOT.ttf') as number,
  'NotoRashi-Regular': require('../assets/fonts/NotoRashiHebrew-Regular.ttf') as number,
  'NotoRashi-Bold': require('../assets/fonts/NotoRashiHebrew-Bold.ttf') as number,
  'NotoSans-Regular': NotoSansHebrew_400Regular,
  'NotoSans-Bold': NotoSansHebrew_700Bold,
};

export type FontFamily = keyof typeof FONT_ASSETS;
