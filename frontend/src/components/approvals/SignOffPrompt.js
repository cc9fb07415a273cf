import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import AnswerButtons from './AnswerButtons';

export default function SignOffPrompt({ onAccept, onDispute }) {
  const { t } = useTranslation();

  return (
    <View style={styles.prompt}>
      <AppText role="heading" variant="bodyStrong">
        {t('approvals.signOff.question')}
      </AppText>
      <AnswerButtons
        negativeLabel={t('approvals.signOff.disputed')}
        positiveLabel={t('approvals.signOff.accepted')}
        onNegative={onDispute}
        onPositive={onAccept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
});
