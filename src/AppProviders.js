import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useColorScheme } from "react-native";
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
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <Provider store={store}>{children}</Provider>
      </ThemeContext>
    </ServicesContext>
  );
};

export default AppProviders;
