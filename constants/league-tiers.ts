import { TOPICS } from "@/constants/topics";

export const PROMOTED_RANK_COUNT = 5;

/** Tiers 1 to 5. `color` carries a white glyph in both themes; `path` is on a 24-unit grid. */
export const LEAGUE_TIERS = [
  {
    key: "seed",
    color: TOPICS.history.light.text,
    path: "M19.5 3.5C20.5 10 19.6 15.3 16 18.6A6.8 6.8 0 0 1 5.4 10C8 5.9 13 3.7 19.5 3.5ZM16 7.5C11.8 9.2 9 11.8 7.8 15.4L9.2 16C10.4 12.6 12.6 9.8 16 7.5Z",
  },
  {
    key: "sprout",
    color: TOPICS.nature.light.text,
    path: "M11 21V14.6C6 14.8 3 12 3 7.5C7 7.3 9.9 8.7 11.3 11.3C11.7 6.3 15.2 3.5 21 3.5C21 9.5 18.2 12.8 13 13.1V21Z",
  },
  {
    key: "sapling",
    color: TOPICS.geography.light.text,
    path: "M12 1.5C15.2 4 15.2 7.4 12.9 9.6V12C14.2 9.4 16.8 8.4 20.5 8.8C20 12.8 17.4 14.8 12.9 14.7V20.5H16V22.3H8V20.5H11.1V18C6.6 18.1 4 16.1 3.5 12.1C7.2 11.7 9.8 12.7 11.1 15.3V9.6C8.8 7.4 8.8 4 12 1.5Z",
  },
  {
    key: "tree",
    color: TOPICS.space.light.text,
    path: "M12 2A5.2 5.2 0 0 1 17.2 7A4.8 4.8 0 0 1 16.5 16.5H13.3V20L15 22H9L10.7 20V16.5H7.5A4.8 4.8 0 0 1 6.8 7A5.2 5.2 0 0 1 12 2Z",
  },
  {
    key: "forest",
    color: TOPICS.philosophy.light.text,
    path: "M12 1.5L16 8.5H14.4L17.6 17H13V22H11V17H6.4L9.6 8.5H8ZM4.8 7.5L6.8 12L4.4 18.4H5.6V22H4V19.5H0.5L3 13.5H2ZM19.2 7.5L22 13.5H21L23.5 19.5H20V22H18.4V18.4H19.6L17.2 12Z",
  },
] as const;

export type LeagueTier = (typeof LEAGUE_TIERS)[number];

export function getLeagueTier(tierNumber: number): LeagueTier {
  return LEAGUE_TIERS[tierNumber - 1] ?? LEAGUE_TIERS[0];
}
