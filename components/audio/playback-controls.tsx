import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { SeekBar } from "@/components/audio/seek-bar";
import { ContentDirection } from "@/components/ui/content-direction";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import { formatNumber } from "@/lib/format";
import { getNextPlaybackRate, SKIP_SECONDS, type Playback } from "@/lib/playback";
import { playbackRateChosen } from "@/store/slices/preferences";

const ROUND_BUTTON_CLASS_NAME = "items-center justify-center rounded-full bg-card-muted";

function ButtonCaption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" weight="medium" maxScale={1.15}>
      {text}
    </Text>
  );
}

function SkipButton({
  playback,
  direction,
}: {
  playback: Playback;
  direction: -1 | 1;
}): ReactNode {
  const { translate } = useTranslation();
  const name = direction < 0 ? "back" : "forward";
  return (
    <Touchable
      accessibilityLabel={translate(`lesson.audio.${playback.unit}.${name}`)}
      disabled={playback.length === 0}
      isRepeatable
      onPress={() => playback.skip(direction)}
      className={ROUND_BUTTON_CLASS_NAME}
    >
      {playback.unit === "second" ? (
        <ButtonCaption text={`${direction < 0 ? "−" : "+"}${SKIP_SECONDS}`} />
      ) : (
        <Icon name={`play-skip-${name}`} size={18} />
      )}
    </Touchable>
  );
}

function PlayButton({ playback }: { playback: Playback }): ReactNode {
  const { translate } = useTranslation();
  const { colors } = useTheme();
  const isLoading = playback.length === 0;
  const action = playback.isPlaying ? "pause" : "play";
  return (
    <Touchable
      accessibilityLabel={translate(`lesson.audio.${action}`)}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={playback[action]}
      className="h-14 w-14 items-center justify-center rounded-full bg-foreground"
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.background} />
      ) : (
        <View className={playback.isPlaying ? "" : "ps-1"}>
          <Icon name={action} size={28} color="background" />
        </View>
      )}
    </Touchable>
  );
}

function RateButton(): ReactNode {
  const { translate, language } = useTranslation();
  const dispatch = useAppDispatch();
  const rate = useAppSelector((state) => state.preferences.playbackRate);
  return (
    <Touchable
      accessibilityLabel={translate("lesson.audio.speed", { rate })}
      isRepeatable
      onPress={() => dispatch(playbackRateChosen(getNextPlaybackRate(rate)))}
      className={ROUND_BUTTON_CLASS_NAME}
    >
      <ButtonCaption text={`${formatNumber(rate, language)}×`} />
    </Touchable>
  );
}

type Props = {
  playback: Playback;
  /** Plays once, as soon as the narration has loaded and the screen has focus. */
  shouldAutoplay: boolean;
  /** Replaces the controls while `playback.hasFailed`. */
  failureNotice: ReactNode;
};

export function PlaybackControls({
  playback,
  shouldAutoplay,
  failureNotice,
}: Props): ReactNode {
  const isFocused = useIsFocused();
  const isAutoplayPending = useRef(shouldAutoplay);

  useEffect(() => {
    if (isAutoplayPending.current && isFocused && playback.length > 0) {
      isAutoplayPending.current = false;
      playback.play();
    }
  }, [isFocused, playback]);

  if (playback.hasFailed) {
    return failureNotice;
  }
  return (
    <ContentDirection direction="ltr" className="-mt-3">
      <SeekBar playback={playback} />
      <View className="-mt-1 flex-row items-center">
        <View className="flex-1" />
        <View className="flex-row items-center gap-2.5">
          <SkipButton playback={playback} direction={-1} />
          <PlayButton playback={playback} />
          <SkipButton playback={playback} direction={1} />
        </View>
        <View className="flex-1 items-end">
          <RateButton />
        </View>
      </View>
    </ContentDirection>
  );
}
