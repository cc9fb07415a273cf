import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { showErrorToast } from '../../utils/toast';
import Button from '../ui/Button';

export default function JoinCallButton({ callUrl, variant }) {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  if (!callUrl) return null;

  return (
    <Button
      icon="videocam"
      variant={variant}
      label={t('meetings.joinCall')}
      onPress={() => systemActions.openExternalLink(callUrl).catch(showErrorToast)}
    />
  );
}
