import { once } from "node:events";
import { createServer } from "node:http";

import { test as baseTest, expect } from "@playwright/test";
import serveHandler from "serve-handler";

import { App } from "./App";
import { DEVICES } from "./devices";
import { saveScreenshots } from "./screenshots";

const SERVER_OPTIONS = {
  public: "dev/dist",
  rewrites: [{ source: "**", destination: "/index.html" }],
};

export const test = baseTest.extend({
  previewUrl: [
    async ({}, use) => {
      const server = createServer((request, response) =>
        serveHandler(request, response, SERVER_OPTIONS)
      ).listen(0, "127.0.0.1");
      await once(server, "listening");
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: "worker" },
  ],

  /** Console errors and blocked requests; any left at the end fail the test. */
  pageErrors: async ({ page, previewUrl }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    page.on("console", (message) => {
      if (message.type() === "error") {
        errors.push(message.text());
      }
    });
    await page.route(
      (url) => url.origin !== previewUrl,
      (route) => {
        errors.push(`Request left loopback: ${route.request().url()}`);
        return route.abort();
      }
    );
    await use(errors);
    expect(errors).toEqual([]);
  },

  app: async ({ page, previewUrl, pageErrors }, use, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: DEVICES.phone.insets,
    });
    const captureScreen =
      project.name === "screenshots" ? saveScreenshots : async () => {};
    await use(new App({ page, session, baseUrl: previewUrl, captureScreen }));
  },
});

export { expect };
