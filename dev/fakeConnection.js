/** One end of an in-process connection that delivers in order, as TCP does. */
export const createFakeConnection = ({
  getDelay,
  onConnect,
  onBytes,
  onDisconnect,
}) => {
  const inbox = [];
  let timer = null;
  let peer = null;
  let isConnected = false;
  let isDropped = false;
  let isClosed = false;

  const scheduleDelivery = () => {
    if (timer === null && inbox.length > 0) {
      timer = setTimeout(deliverDueEvents, inbox[0].dueAt - Date.now());
    }
  };

  const deliverDueEvents = () => {
    // The first event is due even if the clock has not advanced with the timer.
    const dueAt = Math.max(inbox[0].dueAt, Date.now());
    while (inbox.length > 0 && inbox[0].dueAt <= dueAt) {
      inbox.shift().deliver();
    }
    timer = null;
    scheduleDelivery();
  };

  const enqueue = (delayMs, deliver) => {
    if (!isClosed) {
      inbox.push({ dueAt: Date.now() + delayMs, deliver });
      scheduleDelivery();
    }
  };

  const clearInbox = () => {
    clearTimeout(timer);
    timer = null;
    inbox.length = 0;
  };

  const markClosed = () => {
    isClosed = true;
    clearInbox();
  };

  const failAfter = (delayMs) =>
    enqueue(delayMs, () => {
      markClosed();
      onDisconnect();
    });

  const write = (bytes) => {
    if (isConnected && !isClosed && !isDropped) {
      peer.receive(getDelay(), bytes);
    }
  };

  const endpoint = {
    open: (otherEndpoint, delayMs) => {
      peer = otherEndpoint;
      enqueue(delayMs, () => {
        isConnected = true;
        onConnect();
      });
    },
    receive: (delayMs, bytes) => enqueue(delayMs, () => onBytes(bytes)),
    failAfter,
    markDropped: () => {
      isDropped = true;
    },
  };

  return {
    endpoint,
    failAfter,
    write,
    connectTo: (other) => {
      other.endpoint.open(endpoint, getDelay());
      endpoint.open(other.endpoint, getDelay());
    },
    close: (lastBytes) => {
      if (lastBytes) {
        write(lastBytes);
      }
      if (!isDropped) {
        peer?.failAfter(getDelay());
      }
      markClosed();
    },
    drop: () => {
      endpoint.markDropped();
      peer?.markDropped();
    },
    sever: () => {
      clearInbox();
      failAfter(0);
      if (!isDropped) {
        peer?.failAfter(0);
      }
      isDropped = true;
    },
  };
};
