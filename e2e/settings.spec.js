import { expect, test } from "./support/fixtures";

test("acceptance check 12: Reset scores empties the bests and the streak", async ({
  app,
}) => {
  await app.open("/", { scenario: "game-in-progress" });
  await app.tapButton("Settings");
  await app.captureScreen("settings");
  await app.tapButton("Reset scores");
  await app.advanceTime(300);
  await app.captureScreen("settings-reset");
  await app.tapButton("Confirm");
  await app.relaunch();

  await expect(app.getButton("Progress. Streak: 0 days")).toBeVisible();
  await expect(app.page.getByRole("button", { name: /Best/ })).toHaveCount(0);
});

test("an invalid name keeps the text and explains the rule", async ({
  app,
}) => {
  await app.open("/settings");
  await app.tapButton("Player name. Not set yet");
  await app.page.getByRole("textbox").fill("Mia!");
  await app.tapButton("Save");

  await expect(app.page.getByText("That name won't work.")).toBeVisible();
  await expect(app.page.getByRole("textbox")).toHaveValue("Mia!");
  await app.captureScreen("settings-invalid-name");
});

test("Licences shows a font's notice", async ({ app }) => {
  await app.open("/settings");
  await app.tapButton("Licences");
  await app.captureScreen("licenses");
  await app.tapButton("Fredoka");
  await expect(app.page.getByText("SIL Open Font License")).toBeVisible();
});

test("the streak on Home opens Progress with each best and its date", async ({
  app,
}) => {
  await app.open("/", { scenario: "game-in-progress" });
  await app.tapButton("Progress. Streak: 3 days");
  await expect(
    app.page.getByRole("button", { name: /^Snake\. Best 310\. \d Jan 2027$/ })
  ).toBeVisible();
  await app.captureScreen("progress");
});

test("Progress on a fresh install leads to the games", async ({ app }) => {
  await app.open("/progress");
  await app.advanceTime(300);
  await app.captureScreen("progress-empty");
  await app.tapButton("Find a game");
  await expect(app.getButton("Quick Challenge")).toBeVisible();
});
