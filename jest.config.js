const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "lottie-react-native",
  "standard-navigation",
  "immer",
  "react-redux",
  "@reduxjs",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
  ],
};

const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.screen.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupScreenTests.js"],
});

module.exports = {
  // A cold Babel transform of a lazy playfield exceeds the 5 s default.
  testTimeout: 240_000,
  // The default leaves one core idle, which doubles the time on two cores.
  maxWorkers: "100%",
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["<rootDir>/test/**/*.test.js"],
      testPathIgnorePatterns: ["\\.screen\\.test\\.js$"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setupUnitTests.js"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
