import { SHARED_TRANSLATIONS } from '@kwitek/common';

const STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_credentials: 401,
  wrong_password: 401,
  account_password_required: 401,
  unauthenticated: 401,
  not_allowed: 403,
  no_panel: 403,
  invite_invalid: 403,
  invite_expired: 403,
  reset_code_invalid: 403,
  project_limit_reached: 403,
  staff_limit_reached: 403,
  storage_limit_reached: 403,
  upload_limit_reached: 403,
  meeting_limit_reached: 403,
  proposal_limit_reached: 403,
  not_found: 404,
  project_archived: 409,
  client_outside_project: 409,
  edit_conflict: 409,
  ticket_exists: 409,
  ticket_closed: 409,
  no_client: 409,
  approval_pending: 409,
  approval_decided: 409,
  proposal_ended: 409,
  time_passed: 409,
  email_taken: 409,
  already_member: 409,
  already_owner: 409,
  account_has_panel: 409,
  workspace_not_empty: 409,
  last_workspace: 409,
  file_too_large: 413,
  image_too_large: 413,
  request_too_large: 413,
  unsupported_image: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** The text of an error with a `reason` has the key `<code>_<reason>`, as an i18next context does. */
function getErrorText(code, details) {
  const key = details.reason ? `${code}_${details.reason}` : code;
  return SHARED_TRANSLATIONS.en.errors[key].replace(/{{(\w+)}}/g, (_placeholder, name) => details[name]);
}

/** An error that is sent to the client. `details` is added to the response, and fills in the text. */
export class ApiError extends Error {
  constructor(code, details = {}) {
    super(getErrorText(code, details));
    this.status = STATUS_BY_CODE[code];
    this.code = code;
    this.details = details;
  }
}

/** `fieldError` is the result of a validator of `@kwitek/common`: null or `{code, limit?}`. */
export function assertNoFieldError(field, fieldError) {
  if (fieldError) throw new ApiError('invalid_input', { fields: { [field]: fieldError } });
}

/** `code` is a key of the `fieldErrors` texts. `reason` selects a more specific text for the whole error. */
export function assertValidField(isValid, field, code, reason) {
  if (!isValid) throw new ApiError('invalid_input', { reason, fields: { [field]: { code } } });
}

export function assertAllowed(isAllowed) {
  if (!isAllowed) throw new ApiError('not_allowed');
}

/** Returns `record`, or throws `not_found` when the lookup had no result. */
export function requireRecord(record) {
  if (!record) throw new ApiError('not_found');
  return record;
}
