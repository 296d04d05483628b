import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";

import { splitSentences } from "@/lib/lesson-text";
import type { Playback, PlaybackRate } from "@/lib/playback";
import { DeviceVoicePlayer } from "@/services/device-voice-player";
import type { Language } from "@/store/api/generated";

/** Reads `lesson` with the device's voice. Remount the caller for another lesson. */
export function useDeviceVoicePlayback(
  lesson: { title: string; body: string; language: Language },
  rate: PlaybackRate,
): Playback {
  const [player] = useState(
    () =>
      new DeviceVoicePlayer(
        [lesson.title, ...splitSentences(lesson.body)],
        lesson.language,
      ),
  );
  const { sentenceIndex, status } = useSyncExternalStore(
    player.subscribe,
    player.getState,
  );
  const isFocused = useIsFocused();

  useEffect(() => player.setRate(rate), [player, rate]);

  // The cleanup runs when the screen loses focus or unmounts.
  useEffect(() => (isFocused ? player.pause : undefined), [player, isFocused]);

  return {
    unit: "sentence",
    position: sentenceIndex,
    length: player.sentences.length,
    isPlaying: status === "playing",
    hasFailed: status === "failed",
    play: player.play,
    pause: player.pause,
    seekTo: player.seekTo,
    skip: (direction) => player.seekTo(sentenceIndex + direction),
  };
}
