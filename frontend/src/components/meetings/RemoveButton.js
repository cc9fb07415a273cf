import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';

export default function RemoveButton({ itemLabel, onPress }) {
  const { t } = useTranslation();
  const label = `${t('common.remove')}: ${itemLabel}`;
  return <IconButton icon="close" iconSize={18} color="textMuted" label={label} onPress={onPress} />;
}
