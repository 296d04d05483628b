import { useIsFocused } from "@react-navigation/native";
import {
  useAudioPlayer,
  useAudioPlayerStatus,
  type AudioPlayer,
  type AudioSource,
  type AudioStatus,
} from "expo-audio";
import { useEffect, useState } from "react";

import { useTranslation } from "@/hooks/use-translation";
import {
  clampPosition,
  SKIP_SECONDS,
  type Playback,
  type PlaybackRate,
} from "@/lib/playback";
import { configureAudioSession } from "@/services/audio-session";

// expo-audio has no error event: a source that cannot be played only stays unloaded.
export const AUDIO_LOAD_TIMEOUT_MS = 15_000;

// A player stops on a frame boundary, slightly before the reported duration.
const END_TOLERANCE_SECONDS = 0.25;

/** A local file can load between the first render and the subscription to status events. */
function usePlayerStatus(player: AudioPlayer): AudioStatus {
  const status = useAudioPlayerStatus(player);
  const [durationAtMount, setDurationAtMount] = useState(0);
  useEffect(() => setDurationAtMount(player.duration), [player]);

  const wasLoadEventMissed = !status.duration && durationAtMount > 0;
  return wasLoadEventMissed
    ? { ...status, duration: durationAtMount, isLoaded: true }
    : status;
}

/** Plays the recording at `source`. `title` is shown on the lock screen. */
export function useRecordingPlayback(
  source: AudioSource,
  title: string,
  rate: PlaybackRate,
): Playback {
  const { translate } = useTranslation();
  const player = useAudioPlayer(source);
  const { currentTime, duration, playing, isLoaded, didJustFinish } =
    usePlayerStatus(player);
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isReady = isLoaded && duration > 0;
  const isAtEnd = duration > 0 && currentTime >= duration - END_TOLERANCE_SECONDS;

  useEffect(() => {
    if (isReady) {
      return;
    }
    const timeout = setTimeout(() => setHasFailed(true), AUDIO_LOAD_TIMEOUT_MS);
    // A source that loads after the timeout brings the controls back.
    return () => {
      clearTimeout(timeout);
      setHasFailed(false);
    };
  }, [isReady]);

  useEffect(() => {
    player.setPlaybackRate(rate, "high");
  }, [player, rate]);

  // Android's player would otherwise resume by itself on a seek from the end.
  useEffect(() => {
    if (didJustFinish) {
      player.pause();
    }
  }, [player, didJustFinish]);

  useEffect(() => {
    if (!isFocused) {
      player.pause();
      player.setActiveForLockScreen(false);
    }
  }, [player, isFocused]);

  function seekTo(position: number): Promise<void> {
    // Zero tolerances: by default iOS may land anywhere near the position.
    return player.seekTo(clampPosition(position, duration), 0, 0);
  }

  async function startPlayback(): Promise<void> {
    await configureAudioSession();
    if (isAtEnd) {
      await seekTo(0);
    }
    player.setActiveForLockScreen(
      true,
      { title, artist: translate("common.appName") },
      { showSeekBackward: true, showSeekForward: true },
    );
    player.play();
  }

  return {
    unit: "second",
    position: isAtEnd ? duration : currentTime,
    length: duration,
    isPlaying: playing,
    hasFailed,
    play: () => void startPlayback().catch(() => setHasFailed(true)),
    pause: () => player.pause(),
    seekTo: (position) => void seekTo(position),
    skip: (direction) => void seekTo(player.currentTime + direction * SKIP_SECONDS),
  };
}
