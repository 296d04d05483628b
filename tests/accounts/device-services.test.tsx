import "react-native-gesture-handler/jestSetup";

import { createHash } from "node:crypto";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, screen } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import { DeviceTimePicker } from "@/components/preferences/device-time-picker";
import { formatTimeOfDay } from "@/lib/time-of-day";
import { requestGoogleIdentityToken } from "@/modules/google-identity";
import { createDeviceIdentityProvider } from "@/services/device-identity-provider";

import { renderWithProviders } from "../support/render-app";

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("@/modules/google-identity");
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const IS_IOS = Platform.OS === "ios";

describe("identity provider", () => {
  const provider = createDeviceIdentityProvider("web-client-id");

  test("the platform receives only the digest of a fresh nonce", async () => {
    // Both mocks return the nonce they received as the token.
    jest
      .mocked(signInAsync)
      .mockImplementation(async ({ nonce }) => ({ identityToken: nonce }));
    jest
      .mocked(requestGoogleIdentityToken)
      .mockImplementation(async (_clientId, nonce) => nonce);

    const first = await provider.requestCredential();
    const second = await provider.requestCredential();

    expect(first.identityToken).toBe(
      createHash("sha256").update(first.nonce).digest("hex"),
    );
    expect(second.nonce).not.toBe(first.nonce);
  });

  test("closing the system's sheet resolves to null", async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));
    jest.mocked(requestGoogleIdentityToken).mockResolvedValue(null);

    expect(await provider.requestCredential()).toBeNull();
  });

  test("without a Google client id only iOS has a provider", () => {
    expect(createDeviceIdentityProvider(undefined)?.name).toBe(
      IS_IOS ? "apple" : undefined,
    );
  });
});

test("the time picker reports the chosen time as HH:MM", async () => {
  const onConfirm = jest.fn();
  const chosenDate = new Date("2000-01-01T07:05Z");
  await renderWithProviders(
    <NavigationContainer>
      <DeviceTimePicker
        title="Time"
        initialTime="08:00"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </NavigationContainer>,
  );

  if (IS_IOS) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "change", {}, chosenDate);
    fireEvent.press(screen.getByLabelText("Done"));
  } else {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mock.lastCall[0].onChange({ type: "set" }, chosenDate);
  }

  expect(onConfirm.mock.calls).toEqual([["07:05"]]);
});

test.each([
  ["20:30", true, /^20:30$/],
  ["20:30", false, /^8:30\sPM$/],
  ["00:05", false, /^12:05\sAM$/],
])("%s is formatted for the phone's clock (24-hour: %s)", (time, is24Hour, expected) => {
  expect(formatTimeOfDay(time, "en", is24Hour)).toMatch(expected);
});
