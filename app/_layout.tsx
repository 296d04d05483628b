import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";

import { AccountTasks } from "@/components/app/account-tasks";
import { DirectionRestart } from "@/components/app/direction-restart";
import { WidgetSync } from "@/components/app/widget-sync";
import { PasswordPrompt } from "@/components/auth/password-prompt";
import { NotificationTasks } from "@/components/notifications/notification-tasks";
import { STACK_OPTIONS } from "@/constants/navigation";
import { useAppSelector } from "@/hooks/redux";
import { useTheme } from "@/hooks/use-theme";
import { selectUser } from "@/store/slices/session";

export { CrashScreen as ErrorBoundary } from "@/components/app/crash-screen";

// A screen opened by a link gets Home beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const user = useAppSelector(selectUser);
  const hasTopics = user !== null && user.topic_keys.length > 0;
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <StatusBar style="auto" />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={hasTopics}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="lessons/[id]/index" />
          <Stack.Screen name="lessons/[id]/quiz" />
          <Stack.Screen name="lessons/[id]/results" />
          <Stack.Screen name="lessons/[id]/ask" />
          <Stack.Screen name="blocked-people" />
          <Stack.Screen name="library" />
          <Stack.Screen name="review" />
          <Stack.Screen
            name="premium"
            options={{
              presentation: "transparentModal",
              animation: "fade",
              contentStyle: { backgroundColor: "transparent" },
            }}
          />
          <Stack.Screen name="account/confirm-email" />
          <Stack.Screen name="account/delete" />
          <Stack.Screen name="account/topics" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null && !hasTopics}>
          <Stack.Screen name="onboarding/index" />
          <Stack.Screen name="onboarding/profile" />
        </Stack.Protected>
        <Stack.Protected guard={user === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      {hasTopics && <AccountTasks key={user.id} />}
      <NotificationTasks />
      <PasswordPrompt />
      <WidgetSync />
      <DirectionRestart />
    </ThemeProvider>
  );
}
