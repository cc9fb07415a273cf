import { canCreateMeetings } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../useMembership';

/** Names what the calendar's `onPlan` does for the user's role. */
export function usePlanLabel() {
  const { t } = useTranslation();
  return canCreateMeetings(useMembership()) ? t('calendar.planMeeting') : t('proposals.askForCall');
}
