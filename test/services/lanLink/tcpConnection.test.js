import { EventEmitter } from "node:events";

import { createTcpConnection } from "../../../src/services/lanLink/tcpConnection";

let socket, connection, onMessage, onDisconnect;

beforeEach(() => {
  jest.useFakeTimers();
  socket = Object.assign(new EventEmitter(), {
    setNoDelay: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  });
  onMessage = jest.fn();
  onDisconnect = jest.fn();
  connection = createTcpConnection({
    socket,
    isConnected: true,
    onMessage,
    onDisconnect,
  });
});

it("disconnects a peer that has stopped reading", () => {
  socket.write.mockReturnValue(false);
  connection.send({ type: "pong" });
  jest.runAllTimers();
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it("destroys the socket 1 s after the last line if the peer stays open", () => {
  connection.close({ type: "leave" });
  jest.advanceTimersByTime(999);
  expect(socket.destroy).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(socket.destroy).toHaveBeenCalledTimes(1);
});

it("discards merged lines after a listener closes the connection", () => {
  onMessage.mockImplementation(() => connection.close());
  socket.emit("data", Buffer.from("1\n2\n"));
  expect(onMessage.mock.calls).toEqual([[1]]);
});
