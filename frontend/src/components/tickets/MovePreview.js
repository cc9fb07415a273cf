import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import AppText from '../ui/AppText';
import IconText from '../ui/IconText';

const BLOCKING_GROUP = { key: 'blockingClients', icon: 'alert-circle-outline', color: 'warning' };
const ACCESS_GROUPS = [
  { key: 'gainingClients', icon: 'eye-outline' },
  { key: 'losingClients', icon: 'eye-off-outline' },
  { key: 'formerClients', icon: 'warning-outline', color: 'warning' },
];

export default function MovePreview({ preview, isBlocked }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const groups = isBlocked ? [BLOCKING_GROUP] : ACCESS_GROUPS.filter(({ key }) => preview[key].length > 0);

  return (
    <View style={styles.card}>
      {groups.length === 0 && <IconText icon="eye-outline">{t('ticketMove.sameReaders')}</IconText>}
      {groups.map(({ key, icon, color }) => (
        <View key={key} accessible style={styles.group}>
          <IconText icon={icon} color={color}>
            {t(`ticketMove.${key}`)}
          </IconText>
          <AppText variant="bodyStrong">{preview[key].map(getPersonName).join(', ')}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.background,
  },
  group: { gap: 2 },
});
