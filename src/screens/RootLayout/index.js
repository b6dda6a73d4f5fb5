import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import Toast from "../../components/Toast";
import { useTheme } from "../../hooks/useTheme";

import FocusedStoreProvider from "./FocusedStoreProvider";
import ScreenSizeProvider from "./ScreenSizeProvider";

// A deep link opens with Home beneath it, so Back always has a destination.
export const unstable_settings = { anchor: "index" };

const renderScreenLayout = ({ navigation, children }) => (
  <FocusedStoreProvider navigation={navigation}>
    {children}
  </FocusedStoreProvider>
);

const RootLayout = () => {
  const theme = useTheme();
  useEffect(() => {
    hideAsync();
  }, []);
  return (
    <ScreenSizeProvider>
      <StatusBar style="auto" />
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: theme.surface },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen
          name="play/[gameId]"
          options={{ gestureEnabled: false, animation: "fade" }}
        />
        <Stack.Screen name="result" options={{ animation: "fade" }} />
      </Stack>
      <Toast />
    </ScreenSizeProvider>
  );
};

export default RootLayout;
