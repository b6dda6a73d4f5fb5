import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

const requireSound = require.context("../../assets/sounds", false, /\.wav$/);

// Each player holds a native audio track, and Android allows an app few of them.
const MAX_PLAYER_COUNT = 12;

export const createAudio = () => {
  // Ordered from the least to the most recently used.
  const players = new Map();

  setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
  });

  const acquirePlayer = (eventName) => {
    const player =
      players.get(eventName) ??
      createAudioPlayer(requireSound(`./${eventName}.wav`), {
        keepAudioSessionActive: true,
      });
    players.delete(eventName);
    players.set(eventName, player);
    if (players.size > MAX_PLAYER_COUNT) {
      const [[oldestName, oldestPlayer]] = players;
      players.delete(oldestName);
      oldestPlayer.remove();
      oldestPlayer.release();
    }
    return player;
  };

  return {
    playSound: (eventName) => {
      const player = acquirePlayer(eventName);
      player.seekTo(0);
      player.play();
    },
  };
};
