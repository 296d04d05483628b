/** Stands in for expo-audio. Sources are two minutes long. */
import { useEffect, useState, useSyncExternalStore } from "react";

const DURATION_SECONDS = 120;

export const mockAudio = {
  /** The players of mounted components. */
  players: [] as MockAudioPlayer[],
  canLoad: true,
  /** The source loads before the status hook has subscribed, so no event reports it. */
  isLoadEventMissed: false,
};

class MockAudioPlayer {
  readonly duration = mockAudio.canLoad ? DURATION_SECONDS : 0;
  status = {
    currentTime: 0,
    duration: mockAudio.isLoadEventMissed ? 0 : this.duration,
    isLoaded: mockAudio.canLoad && !mockAudio.isLoadEventMissed,
    playing: false,
    didJustFinish: false,
  };
  rate = 1;
  lockScreenTitle: string | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(readonly source) {}

  get currentTime() {
    return this.status.currentTime;
  }

  subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateStatus(changes) {
    this.status = { ...this.status, didJustFinish: false, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  play() {
    this.updateStatus({ playing: true });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime) {
    const didJustFinish = currentTime >= this.status.duration;
    this.updateStatus({ currentTime, didJustFinish });
  }

  setPlaybackRate(rate) {
    this.rate = rate;
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenTitle = isActive ? metadata.title : null;
  }
}

export const setAudioModeAsync = jest.fn(async () => {});

export function useAudioPlayer(source) {
  const [player] = useState(() => new MockAudioPlayer(source));
  useEffect(() => {
    mockAudio.players.push(player);
    return () => {
      mockAudio.players = mockAudio.players.filter((other) => other !== player);
    };
  }, [player]);
  return player;
}

export function useAudioPlayerStatus(player: MockAudioPlayer) {
  return useSyncExternalStore(player.subscribe, () => player.status);
}
