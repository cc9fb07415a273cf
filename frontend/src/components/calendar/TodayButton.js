import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

// Below this width at font scale 1, a text button truncates the Russian tab title.
const MIN_WIDTH_FOR_TEXT = 340;

export default function TodayButton({ onPress }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale < MIN_WIDTH_FOR_TEXT) {
    return (
      <IconButton
        icon="today-outline"
        iconSize={20}
        variant="filled"
        label={t('common.today')}
        onPress={onPress}
      />
    );
  }
  return <Button variant="secondary" isCompact label={t('common.today')} onPress={onPress} />;
}
