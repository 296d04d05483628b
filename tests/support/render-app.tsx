import { act, render } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";

import { AppProviders } from "@/components/app/app-providers";
import { AppRouter } from "@/components/app/app-router";

import { TestPhone } from "./test-phone";

/** Advances the fake clock, and lets promises and React settle. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function createWrapper(phone: TestPhone) {
  const store = await phone.launchStore();
  const wrapper = ({ children }) => (
    <AppProviders services={phone.services} store={store}>
      {children}
    </AppProviders>
  );
  return { store, wrapper };
}

/** Launches the whole app on `phone` at `initialUrl`. */
export async function renderApp(phone = new TestPhone(), initialUrl = "/") {
  const { store, wrapper } = await createWrapper(phone);
  // renderRouter would replace the test's fake clock with one at the real time.
  const view = render(
    <AppRouter context={getMockContext("./app")} location={initialUrl} />,
    { wrapper },
  );
  await advanceTime();
  return { store, unmount: view.unmount };
}

/** Renders one element inside the app's providers, with no router. */
export async function renderWithProviders(element, phone = new TestPhone()) {
  const { store, wrapper } = await createWrapper(phone);
  render(element, { wrapper });
  await advanceTime();
  return { store };
}
