import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

require("expo-router/testing-library");
// The router's mock of Reanimated lacks useFrameCallback.
jest.dontMock("react-native-reanimated");

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

// FlashList renders nothing until it has measured a viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 4000 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
  };
});

configure({ asyncUtilTimeout: 5000 });

// Reanimated sets up its frame callback registry one timer tick after import.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 0)));
