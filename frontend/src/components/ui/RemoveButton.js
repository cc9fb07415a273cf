import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

/** Its accessible name is `label` or, without one, "Remove" with `itemLabel`. */
export default function RemoveButton({ label, itemLabel, ...buttonProps }) {
  const { t } = useTranslation();
  const buttonLabel = label ?? `${t('common.remove')}: ${itemLabel}`;
  return <IconButton icon="close" color="textMuted" label={buttonLabel} {...buttonProps} />;
}
