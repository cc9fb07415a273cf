import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import IconText from '../ui/IconText';

/** Says who will read a comment. `clients` is undefined until the project has loaded. */
export default function ComposerAudience({ isInternal, clients }) {
  const { t } = useTranslation();
  const { hasTeam } = usePanelAudience();

  function getAudienceText() {
    if (isInternal) return t(hasTeam ? 'messages.audience.staff' : 'messages.audience.author');
    if (!clients) return t('messages.audience.clients');
    if (clients.length === 0) return t('messages.audience.futureClients');

    const audience = t(clients.length === 1 ? 'messages.audience.client' : 'messages.audience.clients');
    return `${audience} · ${clients.map(({ name }) => name).join(', ')}`;
  }

  return (
    <IconText
      icon={isInternal ? 'eye-off-outline' : 'eye-outline'}
      color={isInternal ? 'warning' : 'textMuted'}
      aria-live="polite"
      numberOfLines={1}
      style={styles.audience}
    >
      {getAudienceText()}
    </IconText>
  );
}

const styles = StyleSheet.create({
  audience: { paddingHorizontal: theme.spacing.lg },
});
