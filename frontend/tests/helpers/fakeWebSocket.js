export class FakeWebSocket {
  static OPEN = 1;
  static CLOSING = 2;
  static CLOSED = 3;
  static instances = [];

  readyState = 0;
  listenersByType = {};
  /** Set it to simulate a connection that was lost without a close event. */
  isDropped = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  addEventListener(type, listener) {
    this.listenersByType[type] = listener;
  }

  removeEventListener(type) {
    delete this.listenersByType[type];
  }

  emitOpen() {
    this.readyState = FakeWebSocket.OPEN;
    this.listenersByType.open?.({});
  }

  emitFrame(frame) {
    this.listenersByType.message?.({ data: JSON.stringify(frame) });
  }

  send() {
    if (!this.isDropped) this.emitFrame({ event: 'pong', payload: {} });
  }

  close(code) {
    this.readyState = FakeWebSocket.CLOSED;
    this.listenersByType.close?.({ code });
  }
}

/** Returns the socket that the app has not closed, if any. */
export function getActiveSocket() {
  return FakeWebSocket.instances.findLast(({ readyState }) => readyState !== FakeWebSocket.CLOSED);
}
