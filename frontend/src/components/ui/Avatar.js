import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { getInitials } from '../../utils/initials';
import { getPersonColor } from '../../utils/palette';
import AppText from './AppText';
import AuthorizedImage from './AuthorizedImage';
import Icon from './Icon';

/** Decorative. The initials stay beneath the photo, so they show while it loads or if it fails. */
export default function Avatar({ person, size = 32, style }) {
  const color = getPersonColor(person);
  const initialsStyle = { fontSize: Math.round(size * 0.39), lineHeight: size };

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getTint(color, 0.22) }, style]}
    >
      {person.isDeleted ? (
        <Icon name="person" size={size / 2} />
      ) : (
        <AppText variant="button" color={color} allowFontScaling={false} style={initialsStyle}>
          {getInitials(person.name)}
        </AppText>
      )}
      {person.avatarUrl && (
        <AuthorizedImage url={person.avatarUrl} variant="thumbnail" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    overflow: 'hidden',
  },
});
