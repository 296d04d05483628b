const lightColors = {
  background: "#FFFFFF",
  card: "#FFFFFF",
  foreground: "#1C1917",
  "muted-foreground": "#57534E",
  muted: "#F5F5F4",
  /** A neutral fill that stays visible on a card in both themes. */
  "card-muted": "#F5F5F4",
  border: "#E7E5E4",
  /** The outline of inputs, at 3:1 against the background. */
  outline: "#8C857F",
  primary: "#087A43",
  "on-primary": "#FFFFFF",
  "primary-tint": "#E7F6EE",
  "primary-soft": "#A7DFC0",
  streak: "#B45309",
  "streak-tint": "#FEF3E2",
  flame: "#F59E0B",
  "on-flame": "#1C1917",
  destructive: "#B91C1C",
  "destructive-tint": "#FDECEC",
  /** The white sign-in button that Apple's and Google's branding rules allow in both themes. */
  provider: "#FFFFFF",
  "on-provider": "#1F1F1F",
};

export type ColorName = keyof typeof lightColors;
export type ColorScheme = "light" | "dark";

const darkColors: Record<ColorName, string> = {
  background: "#1C1917",
  card: "#292524",
  foreground: "#FAFAF9",
  "muted-foreground": "#D6D3D1",
  muted: "#292524",
  "card-muted": "#3A3633",
  border: "#44403C",
  outline: "#8C857F",
  primary: "#4ADE80",
  "on-primary": "#052E16",
  "primary-tint": "#1B3527",
  "primary-soft": "#2C6B45",
  streak: "#FBBF24",
  "streak-tint": "#3B2F17",
  flame: "#F59E0B",
  "on-flame": "#1C1917",
  destructive: "#FCA5A5",
  "destructive-tint": "#3F2222",
  provider: lightColors.provider,
  "on-provider": lightColors["on-provider"],
};

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = {
  light: lightColors,
  dark: darkColors,
};

export const RADII = { option: 16, card: 20, hero: 24, sheet: 28 };
export const BORDER_WIDTH = 1.5;
