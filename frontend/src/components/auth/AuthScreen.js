import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';

/** The layout of the signed-out screens that open from Sign in. */
export default function AuthScreen({ title, description, children }) {
  return (
    <FormScreen header={<ScreenHeader />} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textMuted">{description}</AppText>
      </View>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.xl },
  introduction: { gap: theme.spacing.sm, marginBottom: theme.spacing.sm },
});
