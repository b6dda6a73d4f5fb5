import { createDeadline } from "./deadline";

const PING_AFTER_MS = 10_000;
const DISCONNECT_AFTER_MS = 15_000;

/** Detects a silent peer. A cut link raises no socket event, so nothing else does. */
export const startHeartbeat = ({ send, onTimeout }) => {
  const pingDeadline = createDeadline(() => send({ type: "ping" }));
  const disconnectDeadline = createDeadline(() => {
    pingDeadline.cancel();
    onTimeout();
  });

  const restartDeadlines = () => {
    pingDeadline.start(PING_AFTER_MS);
    disconnectDeadline.start(DISCONNECT_AFTER_MS);
  };

  restartDeadlines();

  return {
    /** Takes every valid message from the peer. */
    handleMessage: (message) => {
      restartDeadlines();
      if (message.type === "ping") {
        send({ type: "pong" });
      }
    },
    checkElapsedTime: () => {
      disconnectDeadline.checkElapsedTime();
      pingDeadline.checkElapsedTime();
    },
    stop: () => {
      pingDeadline.cancel();
      disconnectDeadline.cancel();
    },
  };
};
