import { createEventStream } from "@/services/event-stream";

import { createMockSocketClass } from "../support/mock-socket";

function openStream() {
  const Socket = createMockSocketClass();
  const listeners = { onEvent: jest.fn(), onResume: jest.fn() };
  const stream = createEventStream("https://api.dayleaf.test", Socket);
  const unsubscribe = stream.subscribe("secret", listeners);
  return { sockets: Socket.instances, unsubscribe, ...listeners };
}

/** Closes the newest socket and returns the milliseconds until the next one is created. */
function measureReconnectDelay(sockets) {
  const startTime = Date.now();
  sockets.at(-1).emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

afterEach(() => jest.restoreAllMocks());

test("the token is sent in the first message, not in the URL", () => {
  const { sockets } = openStream();

  sockets[0].acceptSubscription();

  expect(sockets[0].url).toBe("wss://api.dayleaf.test/v1/events");
  expect(sockets[0].sentMessages).toEqual([{ session_token: "secret" }]);
});

test("the reconnect delay doubles up to a minute", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const { sockets } = openStream();

  const delays = Array.from({ length: 8 }, () => measureReconnectDelay(sockets) / 1000);

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test("a subscription resets the reconnect delay", () => {
  const { sockets } = openStream();
  measureReconnectDelay(sockets);
  measureReconnectDelay(sockets);

  sockets.at(-1).acceptSubscription();

  expect(measureReconnectDelay(sockets)).toBeLessThanOrEqual(1000);
});

test("only a subscription after a gap counts as resuming", () => {
  const { sockets, onResume } = openStream();
  sockets[0].acceptSubscription();
  expect(onResume).not.toHaveBeenCalled();

  measureReconnectDelay(sockets);
  sockets[1].acceptSubscription();

  expect(onResume).toHaveBeenCalledTimes(1);
});

test("a handshake that hangs is abandoned and retried", () => {
  const { sockets } = openStream();

  jest.advanceTimersByTime(16_000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test("a revoked session does not reconnect", () => {
  const { sockets } = openStream();

  sockets[0].emitClose(4401);
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

test("unsubscribing cancels a pending reconnect", () => {
  const { sockets, unsubscribe } = openStream();
  sockets[0].emitClose();

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
