import { mapValues } from 'es-toolkit';
import { isPermanentSmtpError } from '../mail/transport.js';
import { prepareDigestMail, prepareMeetingChangeMail } from '../services/digest.service.js';
import { prepareAddressChangeMail, prepareConfirmationMail } from '../services/emailAddress.service.js';
import { prepareGuestMail, recordGuestDelivery } from '../services/guestMail.service.js';
import { prepareInviteMail, recordInviteDelivery } from '../services/invite.service.js';
import { prepareMeetingAccessMail } from '../services/meetingAccess.service.js';
import { prepareResetMail } from '../services/password.service.js';

// `prepareMail(payload)` returns the mail, or null if it is no longer needed. `recordDelivery(payload, status)`
// receives the final status: `sent` or `failed`.
const MAIL_TASKS = {
  sendInviteMail: { prepareMail: prepareInviteMail, recordDelivery: recordInviteDelivery },
  sendGuestMail: { prepareMail: prepareGuestMail, recordDelivery: recordGuestDelivery },
  sendResetMail: { prepareMail: prepareResetMail },
  sendConfirmationMail: { prepareMail: prepareConfirmationMail },
  sendAddressChangeMail: { prepareMail: prepareAddressChangeMail },
  sendDigestMail: { prepareMail: prepareDigestMail },
  sendMeetingChangeMail: { prepareMail: prepareMeetingChangeMail },
  sendMeetingAccessMail: { prepareMail: prepareMeetingAccessMail },
};

/** Returns the final status, or throws so that the job is retried. */
async function deliverMail(mailTransport, mail, { job, logger }) {
  try {
    await mailTransport.sendMail(mail);
    return 'sent';
  } catch (error) {
    if (!isPermanentSmtpError(error) && job.attempts < job.max_attempts) throw error;
    logger.error(`${job.task_identifier} failed and will not be retried: ${error.message}`);
    return 'failed';
  }
}

export function createMailTasks(mailTransport) {
  return mapValues(MAIL_TASKS, ({ prepareMail, recordDelivery }) => async (payload, helpers) => {
    const mail = await prepareMail(payload);
    if (!mail) return;
    const status = await deliverMail(mailTransport, mail, helpers);
    await recordDelivery?.(payload, status);
  });
}
