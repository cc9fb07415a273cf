import { useTranslation } from 'react-i18next';
import { DELIVERY_APPEARANCE } from '../../constants/deliveryAppearance';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';

const HIT_SLOP = 14;

/** A message's time or delivery state. As a button it gives screen readers the long-press actions. */
export default function MessageStatus({ message, time, onPress, style }) {
  const { t } = useTranslation();
  const { deliveryStatus, editedAt } = message;
  const chipProps = deliveryStatus
    ? { label: t(`messages.deliveryStatus.${deliveryStatus}`), ...DELIVERY_APPEARANCE[deliveryStatus] }
    : { label: editedAt ? `${time} · ${t('messages.edited')}` : time };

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
