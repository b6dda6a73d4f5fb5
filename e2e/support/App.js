import { setTimeout as waitRealTime } from "node:timers/promises";

import { DIRECTIONS } from "../../src/engine/grid";

import { DEVICES } from "./devices";
import { createTouch } from "./touch";

const FRAME_MS = 17;
const SWIPE_DISTANCE = 80;
// Safe-area insets reach the app after a CSS transition, which the fake clock does not drive.
const REAL_RENDER_DELAY_MS = 150;
const TIME_SLICE_MS = 250;

/** Drives the exported preview as a player does: by touch, through roles and labels. */
export class App {
  isClockPaused = false;

  constructor({ page, session, baseUrl, captureScreen }) {
    this.page = page;
    this.session = session;
    this.baseUrl = baseUrl;
    this.touch = createTouch(session);
    /** Marks a finished state; `npm run screenshots` saves it under `name`. */
    this.captureScreen = (name) => captureScreen(this, name);
  }

  /**
   * Launches at `path` with `records` stored. Other options are the preview's URL
   * parameters. With `hasFakeClock`, time passes only in `advanceTime`.
   */
  async open(path = "/", { records = {}, hasFakeClock, ...parameters } = {}) {
    if (hasFakeClock) {
      await this.page.clock.install();
    }
    await this.seedStorage(records);
    this.query = new URLSearchParams({ seed: 1, mute: "", ...parameters });
    await this.launch(path, hasFakeClock);
    this.query.delete("scenario");
  }

  /** Replaces the stored data, from a page of the same origin that does not run the app. */
  async seedStorage(records) {
    await this.page.goto(`${this.baseUrl}/metadata.json`);
    await this.page.evaluate((entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value))
      );
    }, Object.entries(records));
  }

  async launch(path, hasFakeClock) {
    const separator = path.includes("?") ? "&" : "?";
    await this.page.goto(`${this.baseUrl}${path}${separator}${this.query}`);
    await this.page.getByRole("button").first().waitFor();
    if (hasFakeClock) {
      const currentTime = await this.page.evaluate(() => Date.now());
      await this.page.clock.pauseAt(currentTime + 5000);
      this.isClockPaused = true;
    }
  }

  /** Closes the app and opens it at `path` with its stored data. */
  async relaunch(path = "/") {
    if (this.isClockPaused) {
      await this.page.clock.resume();
    }
    await this.launch(path, this.isClockPaused);
  }

  /** Opens Game Detail, selects each label in `choices` (a level, mode or difficulty), and taps Play. */
  async startGame(gameId, { choices = [], ...options } = {}) {
    await this.open(`/game/${gameId}`, options);
    for (const name of choices) {
      await this.page.getByRole("radio", { name, exact: true }).tap();
    }
    await this.tapButton("Play");
    await this.playfield.waitFor();
    await this.waitForRender();
  }

  get playfield() {
    return this.page.getByTestId("playfield");
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  /** Returns the screen point at fractions `x` and `y` of the board's size. */
  async getBoardPoint(x, y) {
    const box = await this.page.getByTestId("board").boundingBox();
    return { x: box.x + box.width * x, y: box.y + box.height * y };
  }

  async swipeBoard(direction) {
    const from = await this.getBoardPoint(0.5, 0.5);
    const { x, y } = DIRECTIONS[direction];
    const to = {
      x: from.x + x * SWIPE_DISTANCE,
      y: from.y + y * SWIPE_DISTANCE,
    };
    await this.touch.dragFinger(from, to, 3);
  }

  async advanceTime(durationMs) {
    if (!this.isClockPaused) {
      await waitRealTime(durationMs);
      return;
    }
    // Between slices React commits, and its effects can start further timers.
    for (let leftMs = durationMs; leftMs > 0; leftMs -= TIME_SLICE_MS) {
      await this.page.clock.runFor(Math.min(leftMs, TIME_SLICE_MS));
    }
  }

  async waitForRender() {
    await waitRealTime(REAL_RENDER_DELAY_MS);
    await this.advanceTime(2 * FRAME_MS);
  }

  /** Lets time pass until Result shows, skipping a celebration. */
  async waitForResult(timeoutMs = 10_000) {
    const celebration = this.page.getByTestId("celebration");
    const playAgain = this.getButton("Play again");
    for (let ms = 0; ms < timeoutMs; ms += TIME_SLICE_MS) {
      if (await celebration.or(playAgain).isVisible()) {
        break;
      }
      await this.advanceTime(TIME_SLICE_MS);
    }
    if (await celebration.isVisible()) {
      await celebration.tap();
    }
    await playAgain.waitFor();
    await this.advanceTime(500);
  }

  async setDevice(deviceName) {
    const { width, height, insets } = DEVICES[deviceName];
    await this.session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await this.page.setViewportSize({ width, height });
    await this.waitForRender();
  }

  /** Sends the app to the background (`false`) or brings it back. */
  setVisibility(isVisible) {
    return this.page.evaluate(
      (visibilityState) => {
        Object.defineProperty(document, "visibilityState", {
          configurable: true,
          value: visibilityState,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isVisible ? "visible" : "hidden"
    );
  }

  readRecord(key) {
    return this.page.evaluate(
      (recordKey) => JSON.parse(localStorage.getItem(recordKey)),
      key
    );
  }

  /** Returns the saved `G` of a turn-based game, which exists after its first move or pause. */
  async readSavedG(gameId) {
    const savedGame = await this.readRecord(`savedGame.${gameId}`);
    return savedGame.state.clientState.G;
  }
}
