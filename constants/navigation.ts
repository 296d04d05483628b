export const STACK_OPTIONS = {
  headerShown: false,
  // iOS 26 otherwise goes back on a swipe anywhere, including a drag of the audio timeline.
  fullScreenGestureEnabled: false,
};
