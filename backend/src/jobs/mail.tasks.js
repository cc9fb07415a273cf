import { mapValues } from 'es-toolkit';
import { getEnvironment } from '../config/environment.js';
import { prepareDigestMail, prepareMeetingChangeMail } from '../services/digest.service.js';
import { prepareInviteMail } from '../services/invite.service.js';
import { prepareResetMail } from '../services/password.service.js';

// Each function takes a job's payload and returns the mail, or null if it is no longer needed.
const MAIL_PREPARERS = {
  sendInviteMail: prepareInviteMail,
  sendResetMail: prepareResetMail,
  sendDigestMail: prepareDigestMail,
  sendMeetingChangeMail: prepareMeetingChangeMail,
};

export function createMailTasks(mailTransport) {
  return mapValues(MAIL_PREPARERS, (prepareMail) => async (payload) => {
    const mail = await prepareMail(payload);
    if (mail) await mailTransport.sendMail({ from: getEnvironment().MAIL_FROM, ...mail });
  });
}
