import { GAME_RULES } from "../src/friends/gameRules";
import { createGuest } from "../src/friends/guest";
import { createHost } from "../src/friends/host";

const OTHER_GUEST = {
  playerId: "7c1d5e0a-3b52-4f6e-8a47-0d9b2c6e1f35",
  name: "Robin",
};

const isMatchOver = (status) =>
  status === "friendLeft" || status === "disconnected";

/** Makes a host see every `join` as coming from an older app. */
const simulateOtherVersion = (link) => ({
  ...link,
  onMessage: (listener) =>
    link.onMessage((message, connectionId) =>
      listener({ ...message, version: 0 }, connectionId)
    ),
});

/** Keeps a taken room listed, as it is for a few seconds on a real network. */
const keepAdvertising = (link) => ({ ...link, stopAdvertising: () => {} });

const LINK_DECORATORS = {
  otherVersion: simulateOtherVersion,
  full: keepAdvertising,
};

/**
 * A player on the fake network `lan`, driven by the real state machines. It
 * plays the first legal entry of `preferredMoves`, or else the lowest legal move.
 */
export const createSimulatedFriend = ({
  lan,
  player = { playerId: "2f8a6c14-9d3e-4b71-a5c0-6e4f1b7d8a92", name: "Maya" },
  delayMs = 700,
  preferredMoves = [],
  isRematchAccepted = true,
}) => {
  let roles = [];

  const playMatch = (machine) => {
    const { match } = machine.getState();
    if (match.canMove) {
      const legalMoves = GAME_RULES[match.gameId].listLegalMoves(match.board);
      machine.playMove(
        preferredMoves.find((move) => legalMoves.includes(move)) ??
          legalMoves[0]
      );
    } else if (match.hasFriendRematchVote && isRematchAccepted) {
      machine.requestRematch();
    }
  };

  /** Runs `machine`, reacting `delayMs` after each change; `handlePreMatchState` gets the states before a match. */
  const addRole = (link, machine, handlePreMatchState) => {
    let timer = null;
    const handleState = () => {
      timer = null;
      const state = machine.getState();
      if (state.status === "playing") {
        playMatch(machine);
      } else if (isMatchOver(state.status)) {
        machine.close();
        link.faults.restore();
        machine.start();
      } else {
        handlePreMatchState(state);
      }
    };
    const unsubscribe = machine.subscribe(() => {
      timer ??= setTimeout(handleState, delayMs);
    });
    const stop = () => {
      unsubscribe();
      clearTimeout(timer);
      machine.close();
    };
    roles.push({ link, machine, stop });
    machine.start();
  };

  /** Asks once to join each room that `isEligible`. */
  const addGuestRole = (guestPlayer, isEligible) => {
    const link = lan.createLink();
    const guest = createGuest({ link, player: guestPlayer });
    const requestedRoomIds = new Set();
    addRole(link, guest, ({ status, rooms }) => {
      const room = rooms.find(
        (listed) => isEligible(listed) && !requestedRoomIds.has(listed.roomId)
      );
      if (status === "failed") {
        guest.returnToRooms();
      } else if (status === "browsing" && room) {
        requestedRoomIds.add(room.roomId);
        guest.joinRoom(room.roomId);
      }
    });
  };

  /** Holds the only seat of this friend's room with a request that is accepted and never played. */
  const occupyRoom = (host) => {
    const guest = createGuest({ link: lan.createLink(), player: OTHER_GUEST });
    const unsubscribe = guest.subscribe(() => {
      const { rooms } = guest.getState();
      const room = rooms.find(({ hostName }) => hostName === player.name);
      guest.joinRoom(room?.roomId);
    });
    host.subscribe(() =>
      host.acceptRequest(host.getState().request?.requestId)
    );
    guest.start();
    roles.push({
      machine: guest,
      stop: () => {
        unsubscribe();
        guest.close();
      },
    });
  };

  /**
   * `response` is how a join request ends: "accept", "decline", "ignore",
   * "close", "full", "otherVersion" or "refuseConnection".
   */
  const hostRoom = ({ gameId = "connect4", response = "accept" } = {}) => {
    const link = lan.createLink();
    link.faults.setRefusing(response === "refuseConnection");
    const host = createHost({
      link: LINK_DECORATORS[response]?.(link) ?? link,
      player,
      gameId,
    });
    addRole(link, host, ({ request }) => {
      if (request && response === "accept") {
        host.acceptRequest(request.requestId);
      } else if (request && response === "decline") {
        host.rejectRequest(request.requestId);
      } else if (request && response === "close") {
        host.close();
      }
    });
    if (response === "full") {
      occupyRoom(host);
    }
  };

  const listEngagedRoles = () =>
    roles.filter(({ machine }) =>
      ["pending", "requesting", "playing"].includes(machine.getState().status)
    );

  return {
    hostRoom,
    /** Asks to join the room of `hostName`, or any room but this friend's own. */
    joinRoom: ({ hostName } = {}) =>
      addGuestRole(player, (room) =>
        hostName ? room.hostName === hostName : room.hostName !== player.name
      ),
    requestRematch: () =>
      roles.forEach(({ machine }) => machine.requestRematch()),
    /** Leaves the current match or request, and does not come back. */
    leave: () => listEngagedRoles().forEach(({ stop }) => stop()),
    /** Goes silent, as when Wi-Fi is turned off; the other side needs 15 s to notice. */
    loseLink: () =>
      listEngagedRoles().forEach(({ link }) => link?.faults.drop()),
    /** Closes the connection without `leave`; the other side notices at once. */
    severLink: () =>
      listEngagedRoles().forEach(({ link }) => link?.faults.sever()),
    stop: () => {
      roles.forEach(({ stop }) => stop());
      roles = [];
    },
  };
};
