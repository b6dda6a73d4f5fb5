export default {
  title: "Friends",
  roomName: "%{name}'s room",
  backToLobby: "Back to lobby",
  tryAgain: "Try again",
  waiting: "Waiting",
  name: {
    title: "What's your name?",
    message: "Your friend will see it when you play.",
  },
  lobby: {
    greeting: "Hi, %{name}! Pick a game to play on two phones.",
    game: "Game",
    host: "Host",
    hostCaption: "Open a room",
    join: "Join",
    joinCaption: "Find a friend's room",
    notice:
      "Only play on Wi-Fi you trust, like at home. Nearby phones can see your name while you host.",
  },
  noWifi: {
    title: "No Wi-Fi",
    message: "Connect to Wi-Fi to play with a friend",
    tip: "Already on Wi-Fi? Try turning off mobile data.",
    playSolo: "Play solo",
  },
  permission: {
    title: "Let's find your friend",
    message:
      "Pocket Arcade needs permission to see other phones on your Wi-Fi. Turn on Local Network in Settings.",
    openSettings: "Settings",
  },
  host: {
    title: "Host",
    waiting: "Waiting for a friend…",
    instructions: "On the other phone, tap Friends and then Join.",
    requestTitle: "%{name} wants to play!",
    requestMessage: "Only say yes to someone you know.",
    accept: "Accept",
    reject: "Reject",
    failedTitle: "Couldn't open a room",
    failedMessage: "Check your Wi-Fi, or ask your friend to host instead.",
  },
  join: {
    title: "Join",
    searchingTitle: "Looking for rooms…",
    searchingMessage: "Ask your friend to tap Host on the same Wi-Fi.",
    timedOutTitle: "Still looking…",
    timedOutMessage:
      "No rooms found. Some guest networks block connections between phones.",
    listTitle: "Pick a room",
    roomLabel: "%{roomName}, %{game}",
    requestingTitle: "Waiting for host…",
    requestingMessage: "%{name} needs to tap Accept.",
    backToRooms: "Back to rooms",
    failures: {
      declined: {
        title: "Host declined",
        message: "%{name} can't play right now. Maybe later!",
      },
      roomFull: {
        title: "Room full",
        message: "Someone else got to %{name}'s room first.",
      },
      roomClosed: {
        title: "Room closed",
        message: "%{name} closed the room.",
      },
      requestTimedOut: {
        title: "No answer",
        message: "%{name} didn't answer in time. You can ask again.",
      },
      otherVersion: {
        title: "Time to update",
        message:
          "You have different versions. Update the app on both phones to play.",
      },
      connectionFailed: {
        title: "Couldn't connect",
        message: "Check that both phones are on the same Wi-Fi, and try again.",
      },
    },
  },
  match: {
    leave: "Leave",
    rematch: "Rematch",
    playing: "Playing…",
    friendTurn: "It's %{name}'s turn",
    results: { win: "You win!", lose: "%{name} wins!", draw: "It's a draw!" },
    rematchOffered: "%{result} %{name} wants a rematch!",
    rematchRequested: "Waiting for %{name} to tap Rematch…",
    resultAfterLeaving: "%{result} %{name} has left.",
    leaveTitle: "Leave the match?",
    leaveMessage: "The match will end for %{name} too.",
    friendLeft: {
      title: "Friend left",
      message: "%{name} left the match.",
    },
    disconnected: {
      title: "Friend disconnected",
      message: "We lost touch with %{name}. Check the Wi-Fi on both phones.",
    },
  },
};
