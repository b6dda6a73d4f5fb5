const { readdirSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// Game Detail preloads a playfield, which must then evaluate all that it imports.
const EAGER_DIRECTORIES = ["src/games", "src/engine"];

const eagerFiles = EAGER_DIRECTORIES.flatMap((directory) =>
  readdirSync(path.join(__dirname, directory), { recursive: true }).map(
    (file) => path.join(__dirname, directory, file)
  )
);

const config = getDefaultConfig(__dirname);

// Every other module is evaluated at its first use, which shortens the launch.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: {
      blockList: Object.fromEntries(eagerFiles.map((file) => [file, true])),
    },
  },
});

module.exports = config;
