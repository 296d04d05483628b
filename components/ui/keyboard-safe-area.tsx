import { useSyncExternalStore, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Platform } from "react-native";

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Fills the part of the window that the keyboard leaves free. */
export function KeyboardSafeArea({ children }: { children: ReactNode }): ReactNode {
  // Edge-to-edge Android reports a hidden keyboard as tall as both system bars together.
  const hasPadding = useSyncExternalStore(
    subscribeToKeyboard,
    () => Platform.OS !== "android" || Keyboard.isVisible(),
  );
  return (
    <KeyboardAvoidingView
      behavior={hasPadding ? "padding" : undefined}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
