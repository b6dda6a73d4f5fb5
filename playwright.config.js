import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    deviceScaleFactor: 1,
    hasTouch: true,
    isMobile: true,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "browser", testDir: "e2e" },
    // The same tests, with every captureScreen call saving its pictures.
    {
      name: "screenshots",
      testDir: "e2e",
      testIgnore: "randomInput.spec.js",
      timeout: 600_000,
    },
    {
      name: "bench",
      testDir: "bench/browser",
      timeout: 900_000,
    },
  ],
});
