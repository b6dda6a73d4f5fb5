import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import AppProviders from "./AppProviders";

// The root layout hides the splash screen, after AppProviders has loaded.
preventAutoHideAsync();

const routes = require.context("./app");

const AppRoot = ({ services }) => (
  <AppProviders services={services}>
    <ExpoRoot context={routes} />
  </AppProviders>
);

export default AppRoot;
