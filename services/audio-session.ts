import { setAudioModeAsync } from "expo-audio";

/** Keeps narration audible with the silent switch on and the screen locked. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Lock-screen controls require exclusive audio focus.
    interruptionMode: "doNotMix",
  });
}
