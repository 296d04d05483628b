/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import { runInThisContext } from "node:vm";

// Jest kills a worker that takes over 500 ms to exit, and Node needs about that long to dispose
// of a worker's 1 GB heap. `exit` skips the disposal. A leaked handle still prevents `beforeExit`.
const workerProcess = runInThisContext("process");
if (workerProcess.send && workerProcess.listenerCount("beforeExit") === 0) {
  workerProcess.once("beforeExit", workerProcess.exit);
}

// Hermes has none of these.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"]) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
// expo-router's testing library installs Reanimated's mock too, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-audio", () => require("./mock-audio"));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

beforeEach(() => {
  jest.useFakeTimers({ now: require("./fixtures").CURRENT_TIME });
});
