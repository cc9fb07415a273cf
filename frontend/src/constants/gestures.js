// Android's double-tap timeout.
export const DOUBLE_TAP_INTERVAL_MS = 300;
