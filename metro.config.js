const { readdirSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// The entry points need their imports in order, and a playfield must be ready
// to draw once Game Detail has preloaded it.
const EAGER_FILES = ["index.js", "dev/index.js"];
const EAGER_DIRECTORIES = [
  "src/components",
  "src/engine",
  "src/games",
  "src/screens/GamePlay",
  "node_modules/react-native-gesture-handler/lib/module",
  "node_modules/react-native-gesture-handler/src",
];

const listFiles = (directory) =>
  readdirSync(path.join(__dirname, directory), { recursive: true }).map(
    (file) => path.join(directory, file)
  );

const eagerFiles = [
  ...EAGER_FILES,
  ...EAGER_DIRECTORIES.flatMap(listFiles),
].map((file) => path.join(__dirname, file));

const config = getDefaultConfig(__dirname);

// Every other module is evaluated at its first use, which shortens the launch.
config.transformer.getTransformOptions = async () => ({
  transform: {
    // Expo's import transform adds a getter for each export: 0.2 MB of bytecode.
    experimentalImportSupport: false,
    inlineRequires: {
      blockList: Object.fromEntries(eagerFiles.map((file) => [file, true])),
    },
  },
});

module.exports = config;
