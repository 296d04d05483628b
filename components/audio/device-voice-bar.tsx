import type { ReactNode } from "react";

import { AudioNotice } from "@/components/audio/audio-notice";
import { PlaybackControls } from "@/components/audio/playback-controls";
import { useAppSelector } from "@/hooks/redux";
import { useDeviceVoicePlayback } from "@/hooks/use-device-voice-playback";
import { useTranslation } from "@/hooks/use-translation";
import type { ReadableLesson } from "@/lib/readable-lesson";

type Props = {
  lesson: ReadableLesson;
  shouldAutoplay: boolean;
  /** Replaces the default retry, which plays again. */
  onRetry?: () => void;
};

export function DeviceVoiceBar({ lesson, shouldAutoplay, onRetry }: Props): ReactNode {
  const { translate } = useTranslation();
  const rate = useAppSelector((state) => state.preferences.playbackRate);
  const playback = useDeviceVoicePlayback(lesson, rate);

  return (
    <PlaybackControls
      playback={playback}
      shouldAutoplay={shouldAutoplay}
      failureNotice={
        <AudioNotice
          icon="volume-mute-outline"
          message={translate("lesson.audio.noDeviceVoice")}
          actions={[
            { label: translate("common.tryAgain"), onPress: onRetry ?? playback.play },
          ]}
        />
      }
    />
  );
}
