import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { DARK_THEME, FONTS, LIGHT_THEME } from "./constants/theme";
import { GAMES } from "./games/catalog";
import { ServicesContext } from "./hooks/useServices";
import { ThemeContext } from "./hooks/useTheme";
import { loadStore } from "./store";

const FONT_FILES = {
  [FONTS.display]: require("../assets/fonts/LilitaOne-Regular.ttf"),
  [FONTS.body]: require("../assets/fonts/Fredoka-Medium.ttf"),
};

/** Renders `children` once the fonts and the stored records have loaded. */
const AppProviders = ({ services, children }) => {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [store, setStore] = useState(null);

  useEffect(() => {
    const gameIds = GAMES.map((game) => game.id);
    loadStore(services, gameIds).then(setStore);
  }, [services]);

  if (!store || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <Provider store={store}>{children}</Provider>
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default AppProviders;
