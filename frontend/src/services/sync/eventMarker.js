// Device event ids can change or be reused, so a marker in the notes is the only proof that an event is Kwitek's.
import { randomInt } from 'es-toolkit';

const MARKER_PATTERN = /\[kwitek:([\w-]+):([\w-]+):(\d+)\]/g;
const MAX_NONCE = 1_000_000_000;

/** `nonce` orders the duplicates of an event identically on every phone. A new event gets a random one. */
export function appendMarker(notes, { userId, meetingId, nonce = randomInt(MAX_NONCE) }) {
  return `${notes}\n\n[kwitek:${userId}:${meetingId}:${nonce}]`.trim();
}

/** Reads the last marker, because the meeting's own text precedes it and can contain a pasted one. */
export function parseMarker(notes) {
  const match = [...notes.matchAll(MARKER_PATTERN)].at(-1);
  return match ? { userId: match[1], meetingId: match[2], nonce: Number(match[3]) } : null;
}
