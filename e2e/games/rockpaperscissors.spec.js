import { listCenters } from "../support/centers";
import { expect, test } from "../support/fixtures";

const GAME_ID = "rockpaperscissors";
const BEAT_MS = 380;
const DOUBLE_TAP_GUARD_MS = 250;
const WINNING_BUTTONS = { rock: "Paper", paper: "Scissors", scissors: "Rock" };
const LOSING_BUTTONS = { rock: "Scissors", paper: "Rock", scissors: "Paper" };

// Each beat's timeout starts in an effect, so the clock waits for the beat to render.
const finishCountdown = async (app) => {
  for (const beatText of ["Rock…", "Paper…", "Scissors!"]) {
    await expect(app.getText(beatText)).toBeVisible();
    await app.page.clock.fastForward(BEAT_MS);
  }
};

const playRound = async (app, buttonsByComputerPick) => {
  const { computerPick } = await app.readSavedG(GAME_ID);
  await app.tapButton(buttonsByComputerPick[computerPick]);
  await finishCountdown(app);
};

const tapAfterGuard = async (app, name) => {
  await app.getButton(name).waitFor();
  await app.page.clock.fastForward(DOUBLE_TAP_GUARD_MS);
  await app.tapButton(name);
};

const pickInTurn = async (app, firstButton, secondButton) => {
  for (const name of [
    "Next round",
    firstButton,
    "I'm Player 2",
    secondButton,
  ]) {
    await tapAfterGuard(app, name);
  }
  await finishCountdown(app);
};

const captureAtRest = async (app, stateName) => {
  await app.advanceTime(900);
  await app.captureScreen(`${GAME_ID}-${stateName}`);
};

test("Rock Paper Scissors plays from Game Detail until a match is lost", async ({
  app,
}) => {
  await app.startGame(GAME_ID, { hasFakeClock: true });
  await captureAtRest(app, "start");
  // A pause writes the save, which holds the computer's first pick.
  await app.tapButton("Pause");
  await app.tapButton("Resume");

  await playRound(app, WINNING_BUTTONS);
  await expect(app.getText("You win the round!")).toBeVisible();
  await captureAtRest(app, "play");
  const { score } = await app.readSavedG(GAME_ID);
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await playRound(app, LOSING_BUTTONS);
  }
  await expect(app.getText("Computer wins the match!")).toBeVisible();
  await captureAtRest(app, "end");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText(String(score));
  await app.captureScreen(`${GAME_ID}-result`);
});

test("two players' first pick is neither shown nor labelled before the reveal", async ({
  app,
}) => {
  await app.open(`/play/${GAME_ID}?mode=local2p`, { hasFakeClock: true });
  await app.tapButton("Scissors");

  await expect(app.getText("Pass the phone to Player 2!")).toBeVisible();
  expect(await app.playfield.ariaSnapshot()).not.toMatch(/scissors/i);
  await captureAtRest(app, "handover");
  // The second tap of a double tap lands where Paper appears, and must not pick it.
  const [readyPoint] = await listCenters(app.getButton("I'm Player 2"));
  await app.touch.tapPoint(readyPoint);
  await app.touch.tapPoint(readyPoint);
  await expect(app.page.getByLabel("Two closed hands, waiting")).toBeVisible();
  await captureAtRest(app, "second-pick");
  await tapAfterGuard(app, "Paper");
  await finishCountdown(app);
  await expect(
    app.page.getByLabel("Player 1: Scissors. Player 2: Paper.")
  ).toBeVisible();
  await captureAtRest(app, "two-players");

  for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
    await pickInTurn(app, "Paper", "Rock");
  }
  await app.waitForResult();
  await expect(app.getText("Player 1 wins!")).toBeVisible();
});
