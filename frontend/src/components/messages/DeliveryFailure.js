import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { copyText } from '../../utils/clipboard';
import { getErrorText } from '../../utils/toast';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';

/** Says why the server rejected a queued `message`, and offers Retry, Copy and Delete. */
export default function DeliveryFailure({ message, actions }) {
  const { t } = useTranslation();

  return (
    <View>
      <AppText role="alert" variant="secondary" color="danger">
        {getErrorText(message.error)}
      </AppText>
      <View style={styles.actions}>
        <Pill
          label={t('common.retry')}
          color="accent"
          isRaised
          onPress={() => actions.retryMessage(message.id)}
        />
        {Boolean(message.text) && (
          <Pill label={t('common.copy')} color="text" isRaised onPress={() => copyText(message.text)} />
        )}
        <Pill
          label={t('common.delete')}
          color="danger"
          isRaised
          onPress={() => actions.confirmDeletion(message)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
});
