import { expect, test } from "./support/fixtures";
import {
  captureState,
  openLobby,
  requestRoom,
  tapWhenVisible,
  waitForText,
} from "./support/friends";

const LOBBY_CAPTION = "Open a room";

test("the first visit asks for a valid name, then shows the Lobby", async ({
  app,
}) => {
  await app.open("/", { hasFakeClock: true });
  await app.tapButton("Friends");
  await captureState(app, "name", "What's your name?");
  const field = app.page.getByRole("textbox", { name: "Player name" });
  await field.fill("L!");
  await app.tapButton("Save");
  await captureState(app, "name-invalid", /^That name /);

  await field.fill(" Leo ");
  await app.tapButton("Save");
  await captureState(app, "lobby", /^Hi, Leo!/);
  expect(await app.readRecord("preferences")).toMatchObject({
    playerName: "Leo",
    playerId: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

test("without Wi-Fi the Lobby says so and leads Home", async ({ app }) => {
  await openLobby(app, "friends-no-wifi");
  await captureState(app, "no-wifi", "Connect to Wi-Fi to play with a friend");
  await app.tapButton("Play solo");
  await expect(app.getButton("Quick Challenge")).toBeVisible();
});

test("a denied permission is explained until it is granted in Settings", async ({
  app,
}) => {
  await openLobby(app, "friends-permission-denied");
  await captureState(app, "permission-denied", /needs permission/);
  await app.tapButton("Settings");
  await waitForText(app, LOBBY_CAPTION);
});

test("a host waits until Cancel closes the room", async ({ app }) => {
  await openLobby(app, "friends-nobody");
  await app.tapButton("Host");
  await captureState(app, "host-waiting", "Leo's room");
  await app.tapButton("Cancel");
  await waitForText(app, LOBBY_CAPTION);
});

test("a room that cannot open offers another try", async ({ app }) => {
  await openLobby(app, "friends-hosting-failed");
  await app.tapButton("Host");
  await captureState(app, "host-failed", "Couldn't open a room");
  await expect(app.getButton("Try again")).toBeVisible();
});

test("acceptance check 10, host: Reject reopens the room", async ({ app }) => {
  await openLobby(app, "friends");
  await app.tapButton("Host");
  await captureState(app, "host-request", "Maya wants to play!");
  await app.tapButton("Reject");
  await expect(app.getText("Waiting for a friend…")).toBeVisible();
});

test("after 15 s without a room the guest sees the guest-network notice", async ({
  app,
}) => {
  const notice =
    "No rooms found. Some guest networks block connections between phones.";
  await openLobby(app, "friends-nobody");
  await app.tapButton("Join");
  await captureState(app, "join-searching", "Looking for rooms…");
  await expect(app.getText(notice)).toBeHidden();
  await app.page.clock.fastForward(15_000);
  await expect(app.getText(notice)).toBeVisible();
  await captureState(app, "join-no-rooms", notice);
});

test("each room is listed with its host and game", async ({ app }) => {
  await openLobby(app, "friends-many-rooms");
  await app.tapButton("Join");
  await captureState(app, "join-rooms", "Pick a room");
  await expect(app.getButton("Maya's room, Connect Four")).toBeVisible();
  await expect(app.getButton("李明's room, Tic-Tac-Toe")).toBeVisible();
});

test("a request that the host leaves for 60 s ends", async ({ app }) => {
  await requestRoom(app, "friends-no-answer");
  await captureState(app, "join-waiting", "Waiting for host…");
  // Steps shorter than the heartbeat's 5 s reply window keep the connection alive.
  for (let step = 0; step < 20; step += 1) {
    await app.page.clock.fastForward(3000);
    await app.advanceTime(20);
  }
  await captureState(app, "join-no-answer", "No answer");
});

for (const [name, title, prefix = ""] of [
  ["declined", "Host declined", "acceptance check 10, guest: "],
  ["room-full", "Room full"],
  ["room-closed", "Room closed"],
  ["other-version", "Time to update"],
  ["connection-failed", "Couldn't connect"],
]) {
  test(`${prefix}"${title}" leads back to the rooms`, async ({ app }) => {
    await requestRoom(app, `friends-${name}`);
    await captureState(app, `join-${name}`, title);
    await tapWhenVisible(app, "Back to rooms");
    await expect(
      app.getText(/^(Looking for rooms…|Pick a room)$/)
    ).toBeVisible();
  });
}
