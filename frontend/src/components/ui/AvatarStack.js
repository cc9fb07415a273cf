import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import AppText from './AppText';
import Avatar from './Avatar';

export default function AvatarStack({ people, size = 26, maxCount = 3 }) {
  const getPersonName = usePersonName();
  const overflowCount = people.length - maxCount;

  if (people.length === 0) return null;

  return (
    <View accessible role="img" aria-label={people.map(getPersonName).join(', ')} style={styles.stack}>
      {people.slice(0, maxCount).map((person) => (
        <Avatar key={person.id} person={person} size={size} />
      ))}
      {overflowCount > 0 && (
        <AppText variant="captionStrong" color="textMuted">
          +{overflowCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
});
