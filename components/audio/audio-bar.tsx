import { useState, type ReactNode } from "react";

import { AudioNotice } from "@/components/audio/audio-notice";
import { DeviceVoiceBar } from "@/components/audio/device-voice-bar";
import { RecordingBar } from "@/components/audio/recording-bar";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import type { ReadableLesson } from "@/lib/readable-lesson";
import { selectUser } from "@/store/slices/session";

/**
 * Chooses how `lesson` is narrated. Playback state lives below this component, so progress
 * re-renders nothing else on the screen.
 */
export function AudioBar({ lesson }: { lesson: ReadableLesson }): ReactNode {
  const { translate } = useTranslation();
  const isAutoplayOn = useAppSelector(
    (state) => selectUser(state)?.audio_autoplay ?? false,
  );
  const [isDeviceVoiceChosen, setIsDeviceVoiceChosen] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  const deviceVoiceAction = {
    label: translate("lesson.audio.useDeviceVoice"),
    onPress: () => setIsDeviceVoiceChosen(true),
  };
  const retryAction = {
    label: translate("common.tryAgain"),
    onPress: () => setRetryCount(retryCount + 1),
  };
  const unavailableProps = {
    icon: "volume-mute-outline",
    message: translate("lesson.audio.unavailable"),
  } as const;

  if (lesson.audio_status === "device_voice") {
    return <DeviceVoiceBar lesson={lesson} shouldAutoplay={isAutoplayOn} />;
  }
  // A recording that arrives later replaces the chosen voice only if that voice fails.
  if (isDeviceVoiceChosen) {
    return (
      <DeviceVoiceBar
        lesson={lesson}
        shouldAutoplay
        onRetry={() => setIsDeviceVoiceChosen(false)}
      />
    );
  }
  if (lesson.audio_status === "pending") {
    return (
      <AudioNotice
        icon="hourglass-outline"
        message={translate("lesson.audio.pending")}
        actions={[deviceVoiceAction]}
      />
    );
  }
  if (lesson.audio_status === "failed") {
    return <AudioNotice {...unavailableProps} actions={[deviceVoiceAction]} />;
  }
  return (
    <RecordingBar
      key={retryCount}
      lesson={lesson}
      shouldAutoplay={isAutoplayOn || retryCount > 0}
      failureNotice={
        <AudioNotice {...unavailableProps} actions={[retryAction, deviceVoiceAction]} />
      }
    />
  );
}
