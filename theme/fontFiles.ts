import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './tokens';

export const fontFiles = {
  [fonts.plain]: PlusJakartaSans_500Medium,
  [fonts.strong]: PlusJakartaSans_600SemiBold,
  [fonts.heavy]: PlusJakartaSans_700Bold,
  ...Ionicons.font,
};
