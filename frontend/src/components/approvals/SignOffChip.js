import { useTranslation } from 'react-i18next';
import { SIGN_OFF_APPEARANCE } from '../../constants/approvalAppearance';
import Chip from '../ui/Chip';

export default function SignOffChip({ signOff, ...chipProps }) {
  const { t } = useTranslation();

  return <Chip label={t(`approvals.signOff.${signOff}`)} {...SIGN_OFF_APPEARANCE[signOff]} {...chipProps} />;
}
