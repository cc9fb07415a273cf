export default {
  ticketStatus: {
    new: 'New',
    in_progress: 'In progress',
    unclear: 'Unclear',
    on_hold: 'On hold',
    deferred: 'Deferred',
    done: 'Done',
    rejected: 'Rejected',
  },
  errors: {
    invalid_input: 'Check what you entered and try again',
    invalid_input_mention: 'Someone you mentioned has no access to this',
    invalid_input_source_message: 'The chat message was deleted',
    invalid_credentials: 'Wrong e-mail or password',
    wrong_password: 'Wrong password',
    account_password_required: 'The invited address already has an account. Enter its current password.',
    unauthenticated: 'Sign in again to continue',
    unauthenticated_removed: 'You were removed from “{{panelName}}”',
    not_allowed: 'Not allowed',
    no_panel: 'This account is no longer in any panel. Use an invite code, or create your own panel.',
    no_panel_removed:
      'You were removed from “{{panelName}}” and have no other panel. Use an invite code, or create your own.',
    invite_invalid: 'This invite code is not valid',
    invite_invalid_unknown: 'No invite has this code. Check it for typos, or paste it from the e-mail.',
    invite_invalid_used:
      'This code has already been used. If that was you, sign in. If not, ask for a new invite.',
    invite_invalid_revoked:
      'This invite was cancelled or replaced. Look for a newer e-mail, or ask for a new invite.',
    invite_invalid_other_address:
      'This code was sent to another e-mail address. Sign out to use it, or ask for an invite to your address.',
    invite_expired: 'Invite expired, ask for a new one',
    reset_code_invalid: 'This code is wrong or has expired',
    reset_code_invalid_attempts:
      'After {{limit}} wrong attempts this code no longer works. Ask for a new one.',
    project_limit_reached:
      'Your plan allows {{limit}} active projects. Archive or delete one to make room. The Pro plan has no such limit.',
    staff_limit_reached:
      'Your plan allows {{limit}} team members, open invites included. Remove a member or revoke an invite to make room. The Pro plan has no such limit.',
    storage_limit_reached:
      'This panel has used its {{limit}} GB for files. Deleting old releases or projects makes room. The Pro plan has more space.',
    meeting_limit_reached:
      'One person can have at most {{limit}} meetings, counting upcoming ones and the last 30 days. Cancel some, or choose fewer repeats.',
    storage_limit_reached_non_admin:
      "There is no room for this in the panel's {{limit}} GB for files. Ask an admin to make room.",
    upload_limit_reached:
      'Your unsent files can take up {{limit}} GB at most. Send or remove some. Abandoned ones are cleared after 7 days.',
    not_found: 'This no longer exists, or you have no access to it',
    edit_conflict: 'This was changed while you were editing it',
    project_archived: 'This project is archived and read-only',
    client_outside_project:
      'A client who appears in this ticket is not on that project. Add them to it first.',
    ticket_exists: 'A ticket has already been made from this message',
    email_taken: 'An account with this e-mail already exists',
    already_member: 'This person is already in the panel',
    already_owner: 'You already have a panel of your own',
    account_has_panel: 'This account is in a panel. Sign in, and delete it in Settings.',
    workspace_not_empty: 'Move or delete the projects in this workspace first',
    last_workspace: 'You need at least one workspace',
    file_too_large: 'Files can be at most {{limit}} MB',
    image_too_large: 'Photos can be at most {{limit}} megapixels',
    request_too_large: 'This is too large to send',
    unsupported_image: 'Choose a JPEG or PNG photo',
    rate_limited: 'Too many attempts. Try again in a moment.',
    rate_limited_codes:
      'Too many codes were requested. You can ask for a new one in {{retryAfterMinutes}} min.',
    rate_limited_password: 'Too many wrong passwords. Try again in {{retryAfterMinutes}} min.',
    rate_limited_sign_in:
      'Too many wrong passwords. Try again in {{retryAfterMinutes}} min, or reset your password.',
    internal_error: 'Something went wrong. Try again.',
    service_unavailable: 'Kwitek is unavailable right now. Try again in a moment.',
  },
  fieldErrors: {
    required: 'Fill this in',
    invalid: 'This value is not valid',
    invalid_characters: 'This contains characters that cannot be saved',
    too_short: 'Use at least {{limit}} characters',
    too_long: 'Use at most {{limit}} characters',
    too_many: 'Choose at most {{limit}}',
    invalid_email: 'Enter a valid e-mail address',
    invalid_link: 'Enter a web address, such as example.com',
    invalid_date: 'Enter a valid date and time',
    invalid_time_zone: 'This time zone is not known',
    unavailable: 'This is no longer available. Choose again.',
    edit_conflict: 'This was changed in the meantime',
    name_mismatch: 'The name does not match',
    assignee_not_staff: 'Choose someone from the team',
    attachment_required: 'Add a file or a link',
    end_not_after_start: 'The end must be after the start',
    meeting_too_long: 'A meeting can last at most {{limit}} days',
    participant_without_access: 'Clients can only join meetings of their own projects',
    ticket_outside_project: 'A ticket on the agenda was deleted or is in another project. Remove it to save',
    too_many_in_series: 'A later meeting of the series would have more than {{limit}}',
  },
};
