// Checks the outputs of `npm run build:native` and `expo prebuild`; run by `npm run test:native`.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

const readText = (file) => readFileSync(file, "utf8");

const listBundleSources = (platform) => {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapFile = readdirSync(directory).find((file) =>
    file.endsWith(".map")
  );
  return JSON.parse(readText(`${directory}/${sourceMapFile}`)).sources;
};

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle holds the app and no development code`, () => {
    const sources = listBundleSources(platform);
    assert.ok(sources.includes("/src/AppRoot.js"));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
      []
    );
  });
}

const manifest = readText("android/app/src/main/AndroidManifest.xml");
const infoPlist = readText("ios/PocketArcade/Info.plist");

test("Android asks for no microphone, storage, location or overlay permission", () => {
  const requestedPermissions = manifest
    .match(/<uses-permission[^>]*>/g)
    .filter((element) => !element.includes('tools:node="remove"'));
  assert.deepEqual(
    requestedPermissions.filter((element) =>
      /RECORD_AUDIO|STORAGE|LOCATION|SYSTEM_ALERT_WINDOW/.test(element)
    ),
    []
  );
});

test("Android backup is off", () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

test("iOS asks only for the local network", () => {
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    "NSLocalNetworkUsageDescription",
  ]);
});

test("iOS explains the local network in the app's own words", () => {
  assert.match(infoPlist, /Pocket Arcade looks for your friend/);
});
