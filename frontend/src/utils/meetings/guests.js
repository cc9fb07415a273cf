import { MAX_GUEST_COUNT, normalizeEmail, validateEmail } from '@kwitek/common';
import { compact, union } from 'es-toolkit';

// `Ewa Lis <ewa@example.com>`, as copied from a mail app.
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"\s*|[^,;<>@]*)<([^<>]+)>/g;

/** `guestInput` is the typed or pasted text that has not yet been added to `guestEmails`. */
export function listGuestEmails({ guestEmails, guestInput }) {
  const typedEmails = guestInput.replace(NAMED_ADDRESS_PATTERN, ' $1 ').split(/[\s,;]+/);
  return union(guestEmails, compact(typedEmails.map(normalizeEmail)));
}

export function validateGuests(values) {
  const emails = listGuestEmails(values);
  const emailError = emails.map(validateEmail).find(Boolean);
  if (emailError) return emailError;
  if (emails.length > MAX_GUEST_COUNT) return { code: 'too_many_guests', limit: MAX_GUEST_COUNT };
  return values.frequency && emails.length > 0 ? { code: 'guests_in_series' } : null;
}

/** A save includes an address that was typed but not added. */
export function mergeGuestInput({ guestInput, ...fields }) {
  return { ...fields, guestEmails: listGuestEmails({ ...fields, guestInput }) };
}
