import { useTranslation } from 'react-i18next';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

const MAIL_STATUS_COLORS = { rate_limited: 'warning', failed: 'danger' };

function GuestRow(rowProps) {
  const icon = <IconCircle icon="mail-outline" color="textMuted" size={32} />;
  return <ListRow accessible role="listitem" leading={icon} {...rowProps} />;
}

/** A client's `meeting` has only `guestCount`. */
export default function GuestRows({ meeting: { guests, guestCount }, hasMailStatus }) {
  const { t } = useTranslation();
  if (!guestCount) return null;
  if (!guests) return <GuestRow label={t('meetings.guests.count', { count: guestCount })} />;

  return guests.map(({ email, mailStatus }) => {
    const shownStatus = hasMailStatus ? mailStatus : undefined;
    return (
      <GuestRow
        key={email}
        label={email}
        description={t('meetings.guests.status', { context: shownStatus })}
        descriptionColor={MAIL_STATUS_COLORS[shownStatus]}
      />
    );
  });
}
