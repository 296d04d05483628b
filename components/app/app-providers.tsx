import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_700Bold } from "@expo-google-fonts/rubik/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, type ReactNode } from "react";
import { Provider } from "react-redux";

import { useAppSelector } from "@/hooks/redux";
import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/services";
import type { AppStore } from "@/store";
import { subscribeToDevice } from "@/store/device-subscription";

const FONTS = { Rubik_400Regular, Rubik_500Medium, Rubik_700Bold, ...Ionicons.font };

/** Keeps the splash screen up until the fonts and the stored state are loaded. */
function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLaunched = useAppSelector((state) => state.device.isLaunched);
  return isLaunched && (areFontsLoaded || fontError) ? children : null;
}

type Props = { services: Services; store: AppStore; children: ReactNode };

export function AppProviders({ services, store, children }: Props): ReactNode {
  useEffect(() => subscribeToDevice(store, services.connectivity), [store, services]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <LaunchGate>{children}</LaunchGate>
      </Provider>
    </ServicesContext>
  );
}
