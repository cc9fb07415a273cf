import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';

const HIT_SLOP = 14;

/** A message's time or delivery state. As a button it gives screen readers the long-press actions. */
export default function MessageStatus({ message, time, onPress, style }) {
  const { t } = useTranslation();

  function getChipProps() {
    if (message.deliveryStatus === 'pending') return { label: t('messages.pending'), icon: 'time-outline' };
    if (message.deliveryStatus === 'failed')
      return { label: t('messages.notSent'), icon: 'alert-circle', color: 'danger' };
    return { label: compact([time, message.editedAt && t('messages.edited')]).join(' · ') };
  }

  const chipProps = getChipProps();

  return (
    <Touchable
      aria-label={`${chipProps.label}, ${t('messages.showActions')}`}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={style}
    >
      <Chip {...chipProps} isPlain />
    </Touchable>
  );
}
