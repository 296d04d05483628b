import type { Direction } from "@/lib/languages";

export interface LayoutDirection {
  /** Returns the direction that the running app was started with. */
  getDirection(): Direction;
  restartWithDirection(direction: Direction): Promise<void>;
}
