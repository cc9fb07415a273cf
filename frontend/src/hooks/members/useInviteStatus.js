import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { formatInviteCode } from '../../utils/auth/inviteCode';
import { useAccount } from '../useAccount';
import { useCurrentTime } from '../useCurrentTime';

const UNSENT_MAIL_STATUSES = ['failed', 'rate_limited'];

/** An invite that version 1.0.0 cached has no `mailStatus`. */
export function useInviteStatus({ code, email, expiresAt, isExpired, mailStatus = 'sent' }) {
  const { t } = useTranslation();
  const { user, panel } = useAccount();
  const context = user.id === panel.ownerId && user.isEmailVerified === false ? 'unconfirmed' : undefined;
  const remainingMs = new Date(expiresAt) - useCurrentTime();
  const dayCount = Math.round(remainingMs / millisecondsInDay);

  return {
    // `useCurrentTime` lags by up to a minute, so an invite that has just been expired needs the server's flag.
    isExpired: isExpired || remainingMs <= 0,
    isUnsent: UNSENT_MAIL_STATUSES.includes(mailStatus),
    mailTitle: t(`members.invite.mail.${mailStatus}.title`),
    mailMessage: t(`members.invite.mail.${mailStatus}.message`, { email, context }),
    formattedCode: formatInviteCode(code),
    expiryText:
      dayCount > 0 ? t('members.invite.expiresIn', { count: dayCount }) : t('members.invite.expiresSoon'),
  };
}
