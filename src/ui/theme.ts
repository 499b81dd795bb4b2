import type { Language } from "../models/Settings";

/** Material 3 roles, with `success` added. */
export const colors = {
  background: "#000000",
  surface: "#1E1F2A",
  surfaceVariant: "#2E3040",
  onSurface: "#E5E1EC",
  onSurfaceVariant: "#ABAABD",
  onSurfaceDisabled: "#8A899B",
  outline: "#565E9C",
  primary: "#BCC2FF",
  onPrimary: "#1F2760",
  primaryContainer: "#373F7A",
  tertiary: "#FFB870",
  onTertiary: "#482900",
  success: "#8FD6B4",
  error: "#FFB4AB",
  onError: "#690005",
};

export type Color = keyof typeof colors;

/** Android finds each by its file name in assets/fonts. */
export const FONT_FAMILIES = {
  en: { regular: "Figtree-Regular", strong: "Figtree-SemiBold" },
  "zh-Hans": { regular: "NotoSansSC-Regular", strong: "NotoSansSC-SemiBold" },
};

function font(fontFamily: string, fontSize: number, lineHeight: number) {
  // Each weight is a family of its own, which Android must not embolden again.
  return { fontFamily, fontSize, lineHeight, fontWeight: "normal" as const };
}

function themeFor(language: Language) {
  const { regular, strong } = FONT_FAMILIES[language];
  const figures = FONT_FAMILIES.en.strong;
  return {
    dark: true,
    colors,
    fonts: {
      displayLarge: font(figures, 60, 68),
      displayMedium: font(figures, 36, 40),
      displaySmall: font(figures, 22, 24),
      titleLarge: font(strong, 18, 21),
      titleMedium: font(strong, 15, 19),
      titleSmall: font(strong, 14, 17),
      labelLarge: font(strong, 13, 16),
      labelMedium: font(strong, 12, 15),
      bodyMedium: font(regular, 13, 17),
      bodySmall: font(regular, 12, 15),
    },
  };
}

export const themes = { en: themeFor("en"), "zh-Hans": themeFor("zh-Hans") };

export type TextVariant = keyof typeof themes.en.fonts;
