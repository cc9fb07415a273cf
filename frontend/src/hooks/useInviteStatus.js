import { INVITE_CODE_LENGTH } from '@kwitek/common';
import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from './useCurrentTime';

const CODE_GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

export function useInviteStatus({ code, expiresAt }) {
  const { t } = useTranslation();
  const remainingMs = new Date(expiresAt) - useCurrentTime();
  const dayCount = Math.round(remainingMs / millisecondsInDay);

  return {
    isExpired: remainingMs <= 0,
    formattedCode: `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`,
    expiryText:
      dayCount > 0 ? t('members.invite.expiresIn', { count: dayCount }) : t('members.invite.expiresSoon'),
  };
}
