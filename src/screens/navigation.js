import { router } from "expo-router";

export const navigateHome = () => router.dismissTo("/");

export const navigateBack = () =>
  router.canGoBack() ? router.back() : navigateHome();

/** Returns the Game Play route; options that are null or undefined are left out. */
export const getPlayRoute = (gameId, { mode, level, difficulty } = {}) => ({
  pathname: "/play/[gameId]",
  params: Object.fromEntries(
    Object.entries({ gameId, mode, level, difficulty }).filter(
      ([, value]) => value
    )
  ),
});
