/** Illustration colours, the same in the light and dark themes. */
export const COLORS = {
  body: "#FCCF6B",
  bodyShade: "#F2B441",
  foot: "#D9932B",
  cheek: "#FB7185",
  ink: "#1C1917",
  highlight: "#FFFFFF",
  mouth: "#7F1D1D",
  stem: "#087A43",
  darkLeaf: "#15A05A",
  lightLeaf: "#4ADE80",
  limeLeaf: "#A3E635",
  gold: "#F59E0B",
  thought: "#8B7CF6",
} as const;
