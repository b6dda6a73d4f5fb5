import fc from "fast-check";

import { GAME_RULES } from "../../src/friends/gameRules";

import { advanceTime, startMatch } from "./support/roomHelpers";

const role = fc.constantFrom("host", "guest");
const move = fc.integer({ min: -1, max: 9 });

const playLegalMove = (machine, choice) => {
  const { gameId, board } = machine.getState().match;
  const legalMoves = GAME_RULES[gameId].listLegalMoves(board);
  machine.playMove(legalMoves[choice % legalMoves.length]);
};

const sendRawMove = (machine, indexOffset, value) => {
  const { gameId, board } = machine.getState().match;
  machine.sendRaw({
    type: "move",
    moveIndex: board.filter(Boolean).length + indexOffset,
    [GAME_RULES[gameId].moveField]: value,
  });
};

const ACTIONS = {
  playTurn: ({ host, guest }, { choice }) => {
    [host, guest].forEach((machine) => playLegalMove(machine, choice));
  },
  doubleTap: (room, step) => {
    room[step.role].playMove(step.move);
    room[step.role].playMove(step.choice % 7);
  },
  requestRematch: ({ host, guest }, step) => {
    (step.role === "host" ? [host] : [guest, host]).forEach((machine) =>
      machine.requestRematch()
    );
  },
  setDelay: (room, step) => room[step.role].link.faults.setDelay(step.delayMs),
  sendGuestMove: ({ guest }, step) =>
    sendRawMove(guest, (step.choice % 3) - 1, step.move),
  // A host's own moves define the board, so only a repeated one is illegal.
  repeatHostMove: ({ host, guest }) => {
    const lastMove = guest.received.findLast(({ type }) => type === "move");
    // An empty board could take an earlier round's opening move as a new one.
    if (
      lastMove?.moveIndex < host.getState().match.board.filter(Boolean).length
    ) {
      host.sendRaw(lastMove);
    }
  },
  drop: (room, step) => room[step.role].link.faults.drop(),
  sever: (room, step) => room[step.role].link.faults.sever(),
};

const createSteps = (actionWeights) =>
  fc.array(
    fc.record({
      action: fc.oneof(
        ...Object.entries(actionWeights).map(([name, weight]) => ({
          arbitrary: fc.constant(name),
          weight,
        }))
      ),
      role,
      move,
      choice: fc.nat(62),
      delayMs: fc.nat(2000),
      waitMs: fc.integer({ min: 250, max: 1500 }),
    }),
    { maxLength: 80, size: "max" }
  );

const PLAY_WEIGHTS = {
  playTurn: 40,
  doubleTap: 10,
  requestRematch: 15,
  setDelay: 5,
  sendGuestMove: 10,
  repeatHostMove: 5,
};

/** Runs `steps`, waits for the heartbeat to settle, and passes the room to `check`. */
const assertAfterSteps = (actionWeights, check) =>
  fc.assert(
    fc.property(
      fc.constantFrom("tictactoe", "connect4"),
      createSteps(actionWeights),
      (gameId, steps) => {
        jest.clearAllTimers();
        const room = startMatch(gameId);
        steps.forEach((step) => {
          ACTIONS[step.action](room, step);
          advanceTime(step.waitMs);
        });
        advanceTime(20_000);
        check(room);
      }
    )
  );

const expectAgreement = ({ host, guest }) => {
  const hostMatch = host.getState().match;
  const { local, friend, draws } = hostMatch.tally;
  expect(guest.getState().match).toMatchObject({
    board: hostMatch.board,
    roundNumber: hostMatch.roundNumber,
    tally: { local: friend, friend: local, draws },
    hasLocalRematchVote: hostMatch.hasFriendRematchVote,
    hasFriendRematchVote: hostMatch.hasLocalRematchVote,
    canMove: !hostMatch.outcome && !hostMatch.canMove,
  });
};

const listStatuses = ({ host, guest }) =>
  [host, guest].map((machine) => machine.getState().status);

const countMessages = (machine, types) =>
  machine.received.filter(({ type }) => types.includes(type)).length;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

it("ends on the same board, with play able to go on, over delays and bad moves", () => {
  assertAfterSteps(PLAY_WEIGHTS, (room) => {
    expect(listStatuses(room)).toEqual(["playing", "playing"]);
    expectAgreement(room);
  });
});

it("ends on the same board or disconnected on both sides when links fail", () => {
  assertAfterSteps({ ...PLAY_WEIGHTS, drop: 1, sever: 1 }, (room) => {
    if (listStatuses(room).every((status) => status === "playing")) {
      expectAgreement(room);
    } else {
      expect(listStatuses(room)).toEqual(["disconnected", "disconnected"]);
    }
  });
});

it("requests a sync only in answer to a move, so syncs never loop", () => {
  assertAfterSteps(PLAY_WEIGHTS, ({ host, guest }) => {
    const { roundNumber } = host.getState().match;
    expect(countMessages(host, ["sync"])).toBeLessThanOrEqual(
      countMessages(guest, ["move"])
    );
    expect(countMessages(guest, ["sync"])).toBe(
      countMessages(host, ["move", "sync"]) + roundNumber
    );
  });
});
