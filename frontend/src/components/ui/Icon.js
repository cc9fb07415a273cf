import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { theme } from '../../constants/theme';

/** Decorative: the control or text next to it carries the accessible name. */
function Icon({ name, size = 20, color = 'textMuted', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} style={style} />;
}

export default memo(Icon);
