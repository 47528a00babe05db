import { receiveLiveEvents } from "@/src/services/api/receiveLiveEvents";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function openSocket() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen() {},
    onmessage(_event: { data: string }) {},
  };
  const constructSocket = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket: constructSocket });
  const listener = jest.fn();
  const controller = new AbortController();
  void receiveLiveEvents("https://sync.example", "secret", listener, controller.signal);
  socket.onopen();
  return { socket, constructSocket, listener, controller };
}

it("sends the token in the first message, and not in the URL", () => {
  const { socket, constructSocket } = openSocket();

  expect(constructSocket).toHaveBeenCalledWith("wss://sync.example/v1/live");
  expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

it("passes on each event but the heartbeat", () => {
  const { socket, listener } = openSocket();

  socket.onmessage({ data: '{"type":"heartbeat"}' });
  socket.onmessage({ data: '{"type":"recordsChanged"}' });

  expect(listener.mock.calls).toEqual([["recordsChanged"]]);
});

it("closes the socket 60 seconds after the last message", () => {
  const { socket } = openSocket();
  jest.advanceTimersByTime(25_000);
  socket.onmessage({ data: '{"type":"heartbeat"}' });
  jest.advanceTimersByTime(59_999);
  expect(socket.close).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);

  expect(socket.close).toHaveBeenCalled();
});

it("closes the socket when the signal aborts", () => {
  const { socket, controller } = openSocket();

  controller.abort();

  expect(socket.close).toHaveBeenCalled();
});
