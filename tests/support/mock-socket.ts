/** Returns a WebSocket class whose instances a test drives as the server. */
export function createMockSocketClass() {
  return class MockSocket {
    static readonly instances: MockSocket[] = [];
    readonly sentMessages: unknown[] = [];
    isClosed = false;
    onopen = null;
    onmessage = null;
    onclose = null;

    constructor(readonly url: string) {
      MockSocket.instances.push(this);
    }

    send(data: string) {
      this.sentMessages.push(JSON.parse(data));
    }

    close() {
      this.isClosed = true;
    }

    acceptSubscription() {
      this.onopen?.();
      this.emitMessage({ type: "subscribed" });
    }

    emitMessage(message) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    emitClose(code = 1006) {
      this.onclose?.({ code });
    }
  };
}
