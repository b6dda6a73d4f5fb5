import { configureStore } from "@reduxjs/toolkit";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Provider, useSelector } from "react-redux";

import FocusedStoreProvider from "../../src/screens/RootLayout/FocusedStoreProvider";

const Count = () => (
  <Text testID="count">{useSelector((state) => state.count)}</Text>
);

/** Renders a screen, increments the store from 0 to 1, and returns the navigation listeners. */
const renderAndIncrement = (isFocused) => {
  const store = configureStore({
    reducer: {
      count: (count = 0, { type }) => count + Number(type === "increment"),
    },
  });
  const listeners = {};
  const navigation = {
    isFocused: () => isFocused,
    addListener: (eventName, listener) => {
      listeners[eventName] = listener;
      return () => delete listeners[eventName];
    },
  };
  render(
    <Provider store={store}>
      <FocusedStoreProvider navigation={navigation}>
        <Count />
      </FocusedStoreProvider>
    </Provider>
  );
  act(() => store.dispatch({ type: "increment" }));
  return listeners;
};

test("the focused screen renders a store change", () => {
  renderAndIncrement(true);
  expect(screen.getByTestId("count")).toHaveTextContent("1");
});

test("a covered screen does not render a store change", () => {
  renderAndIncrement(false);
  expect(screen.getByTestId("count")).toHaveTextContent("0");
});

test.each(["focus", "transitionStart"])(
  "a covered screen renders the change on its %s event",
  (eventName) => {
    const listeners = renderAndIncrement(false);
    act(() => listeners[eventName]({ data: { closing: false } }));
    expect(screen.getByTestId("count")).toHaveTextContent("1");
  }
);
