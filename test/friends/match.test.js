import {
  advanceTime,
  deliverMessages,
  playMoves,
  skipTime,
  startMatch,
} from "./support/roomHelpers";

const STARTER_WINS = [0, 3, 1, 4, 2];
const DRAW = [0, 1, 2, 4, 3, 5, 7, 6, 8];

let room, host, guest;

const getMatch = (machine) => machine.getState().match;
const listTypes = (machine) => machine.received.map(({ type }) => type);

const startGame = (gameId) => {
  room = startMatch(gameId);
  ({ host, guest } = room);
  host.received.length = 0;
  guest.received.length = 0;
};

const agreeRematch = () => {
  host.requestRematch();
  guest.requestRematch();
  deliverMessages();
};

beforeEach(() => {
  jest.useFakeTimers();
  startGame("tictactoe");
});

afterEach(() => jest.clearAllTimers());

describe("moves", () => {
  it("appear on both boards with the last cell", () => {
    playMoves(room, [4, 8]);
    const expected = { board: [0, 0, 0, 0, 1, 0, 0, 0, 2], lastCell: 8 };
    expect([getMatch(host), getMatch(guest)]).toMatchObject([
      expected,
      expected,
    ]);
  });

  it("name a column in Connect Four and land on the lowest empty cell", () => {
    startGame("connect4");
    playMoves(room, [3, 3]);
    expect(host.received).toEqual([{ type: "move", moveIndex: 1, column: 3 }]);
    expect(getMatch(guest).lastCell).toBe(31);
  });

  it("lock the guest's input until the host answers", () => {
    playMoves(room, [4]);
    guest.playMove(0);
    guest.playMove(1);
    expect(getMatch(guest).canMove).toBe(false);
    deliverMessages();
    expect(host.received).toEqual([{ type: "move", moveIndex: 1, cell: 0 }]);
  });

  it.each([
    ["on a taken cell", [4], { moveIndex: 1, cell: 4 }],
    ["off the board", [4], { moveIndex: 1, cell: 9 }],
    ["with a wrong index", [4], { moveIndex: 3, cell: 0 }],
    ["out of turn", [], { moveIndex: 0, cell: 0 }],
    ["after the end", STARTER_WINS, { moveIndex: 5, cell: 8 }],
  ])("%s are ignored and answered with a sync", (_, moves, fields) => {
    playMoves(room, moves);
    const { board } = getMatch(host);
    guest.received.length = 0;
    guest.sendRaw({ type: "move", ...fields });
    deliverMessages();
    expect(getMatch(host).board).toBe(board);
    expect(guest.received).toMatchObject([{ type: "sync", board }]);
  });

  it("that are illegal make the guest request the board once", () => {
    host.sendRaw({ type: "move", moveIndex: 5, cell: 0 });
    advanceTime(1000);
    expect(listTypes(host)).toEqual(["sync"]);
    expect(listTypes(guest)).toEqual(["move", "sync"]);
  });
});

describe("a sync", () => {
  const createSync = (board, moveIndex, turnPlayerId) => ({
    type: "sync",
    board,
    moveIndex,
    turnPlayerId,
  });

  it("from the guest never changes the host's board", () => {
    guest.sendRaw(createSync([2, 0, 0, 0, 0, 0, 0, 0, 0], 1, "ana-id"));
    deliverMessages();
    expect(getMatch(host).board).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it.each([
    ["the wrong size", createSync([0, 0], 0, "ana-id")],
    ["uneven marks", createSync([1, 1, 1, 0, 0, 0, 0, 0, 0], 3, "ben-id")],
    ["an unknown player", createSync(Array(9).fill(0), 0, "cara-id")],
  ])("with %s disconnects the guest", (_, sync) => {
    host.sendRaw(sync);
    deliverMessages();
    expect(guest.getState().status).toBe("disconnected");
  });

  it("with a floating disc disconnects the guest", () => {
    startGame("connect4");
    host.sendRaw(createSync([1, ...Array(41).fill(0)], 1, "ben-id"));
    deliverMessages();
    expect(guest.getState().status).toBe("disconnected");
  });
});

describe("the end of a round", () => {
  it("gives each side its result and the winning cells", () => {
    playMoves(room, STARTER_WINS);
    expect([getMatch(host).outcome, getMatch(guest).outcome]).toEqual([
      { result: "win", winnerNumber: 1, winningCells: [0, 1, 2] },
      { result: "lose", winnerNumber: 1, winningCells: [0, 1, 2] },
    ]);
  });

  it("shows one vote on both sides and waits for the other", () => {
    playMoves(room, STARTER_WINS);
    guest.requestRematch();
    guest.requestRematch();
    deliverMessages();
    expect([getMatch(host), getMatch(guest)]).toMatchObject([
      { roundNumber: 1, hasFriendRematchVote: true, canRequestRematch: true },
      { roundNumber: 1, hasLocalRematchVote: true, canRequestRematch: false },
    ]);
  });

  it("does not count a vote sent during play", () => {
    guest.sendRaw({ type: "rematch" });
    playMoves(room, STARTER_WINS);
    expect(getMatch(host).hasFriendRematchVote).toBe(false);
  });

  it("starts a rematch with the other player after both votes", () => {
    playMoves(room, STARTER_WINS);
    agreeRematch();
    expect(getMatch(guest)).toMatchObject({
      roundNumber: 2,
      board: [0, 0, 0, 0, 0, 0, 0, 0, 0],
      outcome: null,
      canMove: true,
      hasFriendRematchVote: false,
    });
  });

  it("keeps a running tally", () => {
    [STARTER_WINS, DRAW].forEach((moves) => {
      playMoves(room, moves);
      agreeRematch();
    });
    playMoves(room, STARTER_WINS);
    expect(getMatch(host).tally).toEqual({ local: 2, friend: 0, draws: 1 });
    expect(getMatch(guest).tally).toEqual({ local: 0, friend: 2, draws: 1 });
  });
});

describe.each([
  ["host", "guest"],
  ["guest", "host"],
])("the %s", (localRole, friendRole) => {
  const getStatus = () => room[localRole].getState().status;

  it("keeps the result, without rematch, when the friend leaves", () => {
    playMoves(room, DRAW);
    room[friendRole].close();
    deliverMessages();
    expect(room[localRole].getState()).toMatchObject({
      status: "friendLeft",
      match: { outcome: { result: "draw" }, canRequestRematch: false },
    });
  });

  it("disconnects at once when the connection closes", () => {
    room[friendRole].link.faults.sever();
    deliverMessages();
    expect(getStatus()).toBe("disconnected");
  });

  it("disconnects after 15 s of silence", () => {
    room[friendRole].link.faults.drop();
    advanceTime(14_700);
    expect(getStatus()).toBe("playing");
    advanceTime(300);
    expect(getStatus()).toBe("disconnected");
  });

  it("disconnects at once on return from a 15 s suspension", () => {
    skipTime(15_000);
    room[localRole].handleAppStateChange("active");
    expect(getStatus()).toBe("disconnected");
  });

  it("pings at once on return from an 11 s suspension", () => {
    skipTime(11_000);
    room[localRole].handleAppStateChange("active");
    deliverMessages();
    expect(listTypes(room[friendRole])).toEqual(["ping"]);
  });

  it("stays connected through ten idle minutes", () => {
    advanceTime(600_000);
    expect(getStatus()).toBe("playing");
  });
});
