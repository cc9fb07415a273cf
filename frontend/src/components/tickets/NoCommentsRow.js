import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import IconHalo from '../ui/IconHalo';

export default function NoCommentsRow() {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconHalo icon="chatbubble-outline" color="textMuted" size={32} />
      <AppText color="textMuted" style={styles.text}>
        {t('messages.comment.empty')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
});
