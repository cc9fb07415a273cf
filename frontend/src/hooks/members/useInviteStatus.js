import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { formatInviteCode } from '../../utils/auth/inviteCode';
import { useCurrentTime } from '../useCurrentTime';

export function useInviteStatus({ code, expiresAt }) {
  const { t } = useTranslation();
  const remainingMs = new Date(expiresAt) - useCurrentTime();
  const dayCount = Math.round(remainingMs / millisecondsInDay);

  return {
    isExpired: remainingMs <= 0,
    formattedCode: formatInviteCode(code),
    expiryText:
      dayCount > 0 ? t('members.invite.expiresIn', { count: dayCount }) : t('members.invite.expiresSoon'),
  };
}
