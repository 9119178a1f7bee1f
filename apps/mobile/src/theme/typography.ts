import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

export const typography = {
  display: { fontFamily: "Inter_700Bold", fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: "Inter_700Bold", fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  barTitle: { fontFamily: "Inter_600SemiBold", fontSize: 18, lineHeight: 24, letterSpacing: 0 },
  heading: { fontFamily: "Inter_600SemiBold", fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  input: { fontFamily: "Inter_400Regular", fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: "Inter_400Regular", fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  bodyStrong: { fontFamily: "Inter_600SemiBold", fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  captionStrong: { fontFamily: "Inter_600SemiBold", fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;
