import { useTranslation } from 'react-i18next';
import { SIGN_OFF_APPEARANCE } from '../../constants/approvalAppearance';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

/** Heads the composer while its next comment reports the ticket as not fixed. */
export default function DisputeBanner({ onCancel }) {
  const { t } = useTranslation();

  return (
    <Banner text={t('approvals.signOff.disputeHint')} {...SIGN_OFF_APPEARANCE.disputed}>
      <Button label={t('common.cancel')} variant="link" isCompact onPress={onCancel} />
    </Banner>
  );
}
