export const PLAYBACK_RATES = [0.75, 1, 1.25] as const;
export const SKIP_SECONDS = 15;

export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** A narration as the audio bar sees it: a recording or the device's voice. */
export type Playback = {
  /** The unit of `position` and `length`. */
  unit: "second" | "sentence";
  position: number;
  /** 0 until the narration has loaded. */
  length: number;
  isPlaying: boolean;
  hasFailed: boolean;
  /** Starts over when `position` is at the end. */
  play: () => void;
  pause: () => void;
  seekTo: (position: number) => void;
  skip: (direction: -1 | 1) => void;
};

export function getNextPlaybackRate(rate: PlaybackRate): PlaybackRate {
  return PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? PLAYBACK_RATES[0];
}

export function clampPosition(position: number, length: number): number {
  return Math.min(Math.max(position, 0), length);
}

/** Formats `seconds` as m:ss. */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
