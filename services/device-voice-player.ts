import * as Speech from "expo-speech";

import { getLanguageCode } from "@/lib/languages";
import { clampPosition } from "@/lib/playback";
import { configureAudioSession } from "@/services/audio-session";
import type { Language } from "@/store/api/generated";

// Without a speech engine, Android reports neither voices nor an error.
export const SPEECH_START_TIMEOUT_MS = 10_000;

export type DeviceVoiceState = {
  /** Equals the sentence count once the last sentence has been spoken. */
  sentenceIndex: number;
  status: "paused" | "playing" | "failed";
};

/**
 * Reads sentences with the device's text-to-speech voice. Android cannot pause an
 * utterance, so every change stops the speech and restarts from a sentence's beginning.
 */
export class DeviceVoicePlayer {
  private state: DeviceVoiceState = { sentenceIndex: 0, status: "paused" };
  private rate = 1;
  /** Incremented on each stop, so that callbacks of cancelled utterances are ignored. */
  private queueId = 0;
  private startTimeout: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly sentences: string[],
    private readonly language: Language,
  ) {}

  getState = (): DeviceVoiceState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  play = (): void => {
    this.startSpeech(this.state.sentenceIndex % this.sentences.length);
  };

  pause = (): void => {
    if (this.state.status === "playing") {
      this.stopSpeech({ ...this.state, status: "paused" });
    }
  };

  seekTo = (position: number): void => {
    const sentenceIndex = clampPosition(Math.round(position), this.sentences.length);
    if (this.state.status === "playing" && sentenceIndex < this.sentences.length) {
      this.startSpeech(sentenceIndex);
    } else {
      this.stopSpeech({ sentenceIndex, status: "paused" });
    }
  };

  setRate(rate: number): void {
    this.rate = rate;
    if (this.state.status === "playing") {
      this.play();
    }
  }

  private setState(state: DeviceVoiceState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  private stopSpeech(nextState: DeviceVoiceState): void {
    this.queueId += 1;
    clearTimeout(this.startTimeout);
    void Speech.stop();
    this.setState(nextState);
  }

  private startSpeech(sentenceIndex: number): void {
    this.stopSpeech({ sentenceIndex, status: "playing" });
    const reportFailure = this.bindToQueue(() =>
      this.stopSpeech({ ...this.state, status: "failed" }),
    );
    const enqueueSentences = this.bindToQueue(() => this.enqueueSentences(reportFailure));
    this.startTimeout = setTimeout(reportFailure, SPEECH_START_TIMEOUT_MS);
    this.prepareVoice().then(enqueueSentences, reportFailure);
  }

  /** Returns a version of `callback` that does nothing after the next stop. */
  private bindToQueue(callback: () => void): () => void {
    const queueId = this.queueId;
    return () => {
      if (queueId === this.queueId) {
        callback();
      }
    };
  }

  // Both platforms would otherwise read the text with another language's voice.
  private async prepareVoice(): Promise<void> {
    await configureAudioSession();
    const voices = await Speech.getAvailableVoicesAsync();
    if (!voices.some((voice) => getLanguageCode(voice.language) === this.language)) {
      throw new Error(`No text-to-speech voice for language "${this.language}"`);
    }
  }

  // The whole remainder is queued natively, so it continues while JavaScript is suspended.
  private enqueueSentences(onError: () => void): void {
    const startIndex = this.state.sentenceIndex;
    const sentenceCount = this.sentences.length;
    this.sentences.slice(startIndex).forEach((sentence, offset) => {
      const sentenceIndex = startIndex + offset;
      Speech.speak(sentence, {
        language: this.language,
        rate: this.rate,
        onStart: this.bindToQueue(() => {
          clearTimeout(this.startTimeout);
          this.setState({ sentenceIndex, status: "playing" });
        }),
        onDone: this.bindToQueue(() => {
          if (sentenceIndex === sentenceCount - 1) {
            this.seekTo(sentenceCount);
          }
        }),
        onStopped: this.bindToQueue(this.pause),
        onError,
      });
    });
  }
}
