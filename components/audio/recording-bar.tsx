import type { ReactNode } from "react";
import { View } from "react-native";

import { PlaybackControls } from "@/components/audio/playback-controls";
import { useAppSelector } from "@/hooks/redux";
import { useAudioUri } from "@/hooks/use-audio-uri";
import { useRecordingPlayback } from "@/hooks/use-recording-playback";
import { useServices } from "@/hooks/use-services";
import type { ReadableLesson } from "@/lib/readable-lesson";

type Props = {
  lesson: ReadableLesson;
  shouldAutoplay: boolean;
  failureNotice: ReactNode;
};

function RecordingControls({
  source,
  lesson,
  ...controlProps
}: Props & { source: string | number }): ReactNode {
  const rate = useAppSelector((state) => state.preferences.playbackRate);
  const playback = useRecordingPlayback(source, lesson.title, rate);
  const { apiUrl } = useServices();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  // Without a network, a recording that was never downloaded need not wait for its timeout.
  const isUnreachable =
    !isOnline && playback.length === 0 && source === apiUrl + lesson.audio_url;
  return isUnreachable ? (
    controlProps.failureNotice
  ) : (
    <PlaybackControls playback={playback} {...controlProps} />
  );
}

export function RecordingBar(props: Props): ReactNode {
  const uri = useAudioUri(props.lesson.audio_url);
  const source = props.lesson.audioAssetId ?? uri;

  // Reserves the controls' height during the cache lookup, so that the text does not move.
  return (
    <View className="min-h-[88px]">
      {source !== null && <RecordingControls source={source} {...props} />}
    </View>
  );
}
