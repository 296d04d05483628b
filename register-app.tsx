import "./global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ComponentType, type ReactNode } from "react";

import { AppProviders } from "@/components/app/app-providers";
import { AppRouter } from "@/components/app/app-router";
import type { Services } from "@/services";
import { createStore, startStore } from "@/store";

const routes = require.context("./app", true, /\.tsx?$/);

/** Starts the app on `services`. `Wrapper` renders around the routes, inside the providers. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void preventAutoHideAsync();

  // Android can run this bundle with no UI, for the widget, so the store starts on first render.
  let store: ReturnType<typeof createStore> | undefined;

  registerRootComponent(function App() {
    if (!store) {
      store = createStore(services);
      void startStore(store);
    }
    return (
      <AppProviders services={services} store={store}>
        <Wrapper>
          <AppRouter context={routes} />
        </Wrapper>
      </AppProviders>
    );
  });
}
