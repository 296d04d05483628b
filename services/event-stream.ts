import type { ServerMessage } from "@/store/api/generated";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export type LiveEvent = Exclude<ServerMessage, { type: "subscribed" }>;

export type EventListeners = {
  onEvent: (event: LiveEvent) => void;
  /** Called when the stream resumes after a gap, in which events may have been lost. */
  onResume: () => void;
};

/** The server's live events. */
export interface EventStream {
  /** Stays connected until the returned function is called or the session is revoked. */
  subscribe(sessionToken: string, listeners: EventListeners): () => void;
}

function computeReconnectDelay(failureCount: number): number {
  const delay = FIRST_RECONNECT_DELAY_MS * 2 ** (failureCount - 1);
  // The jitter spreads out the clients of a server that has just restarted.
  return Math.min(delay, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

export function createEventStream(apiUrl: string, Socket: typeof WebSocket): EventStream {
  const url = `${apiUrl.replace(/^http/, "ws")}/v1/events`;

  function subscribe(sessionToken: string, { onEvent, onResume }: EventListeners) {
    let socket: WebSocket;
    let timer: ReturnType<typeof setTimeout>;
    let failureCount = 0;

    function connect(): void {
      socket = new Socket(url);
      timer = setTimeout(reconnectLater, HANDSHAKE_TIMEOUT_MS);
      socket.onopen = () => socket.send(JSON.stringify({ session_token: sessionToken }));
      socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
      socket.onclose = ({ code }) =>
        code === UNAUTHENTICATED_CLOSE_CODE ? disconnect() : reconnectLater();
    }

    function handleMessage(message: ServerMessage): void {
      if (message.type !== "subscribed") {
        onEvent(message);
        return;
      }
      clearTimeout(timer);
      if (failureCount > 0) {
        failureCount = 0;
        onResume();
      }
    }

    function reconnectLater(): void {
      disconnect();
      failureCount += 1;
      timer = setTimeout(connect, computeReconnectDelay(failureCount));
    }

    function disconnect(): void {
      clearTimeout(timer);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }

    connect();
    return disconnect;
  }

  return { subscribe };
}
