import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import { createFakeLan } from "../../dev/fakeLanLink";
import { createFakeNetwork } from "../../dev/fakeNetwork";
import AppProviders from "../../src/AppProviders";

import { createMemoryStorage } from "./memoryStorage";

const createBackButton = () => {
  const subscribers = [];
  return {
    press: () => act(async () => subscribers.at(-1)()),
    subscribe: (onPress) => {
      subscribers.push(onPress);
      return () => subscribers.splice(subscribers.indexOf(onPress), 1);
    },
  };
};

const TIME_SLICE_MS = 100;

/** Advances the fake clock in slices, so that effects can start timers on the way. */
export const advanceTime = async (durationMs) => {
  for (let leftMs = durationMs; leftMs > 0; leftMs -= TIME_SLICE_MS) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(leftMs, TIME_SLICE_MS))
    );
  }
};

export const pressControl = async (label) => {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(1);
};

/** Performs an accessibility action, as a screen reader does in place of a touch. */
export const activateControl = async (label, actionName = "activate") => {
  fireEvent(screen.getByLabelText(label), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime(1);
};

const appStateListeners = new Set();

export const setAppState = (appState) =>
  act(async () => appStateListeners.forEach((listener) => listener(appState)));

/**
 * Renders the whole app at `initialUrl` under fake timers, with `records` stored.
 * Other options replace services. Resolves to the services.
 */
export const renderApp = async (
  initialUrl = "/",
  { records, ...overrides } = {}
) => {
  let nextSeed = 1;
  const services = {
    audio: { playSound: jest.fn() },
    backButton: createBackButton(),
    createSeed: () => nextSeed++,
    haptics: { playHaptic: jest.fn() },
    lanLink: createFakeLan().createLink(),
    network: createFakeNetwork({ onOpenSettings: jest.fn() }),
    storage: createMemoryStorage(records),
    ...overrides,
  };
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime(1);
  await advanceTime(1);
  return services;
};

/** Closes the app and opens it at `initialUrl` with the same storage. */
export const relaunchApp = ({ storage }, initialUrl) => {
  screen.unmount();
  return renderApp(initialUrl, { storage });
};
