import type { Color } from "./snapshot";

const WHITE: Color = [255, 255, 255, 1];

function blendColors(back: Color, front: Color): Color {
  const alpha = front[3];
  const blendChannel = (index) => front[index] * alpha + back[index] * (1 - alpha);
  return [blendChannel(0), blendChannel(1), blendChannel(2), 1];
}

function getLuminance(color: Color) {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 ratio of `color` over `backgrounds`, listed from back to front. */
export function getContrastRatio(color: Color, backgrounds: Color[]) {
  const background = backgrounds.reduce(blendColors, WHITE);
  const luminances = [background, blendColors(background, color)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
