import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { copyText } from '../../utils/clipboard';
import { getErrorText } from '../../utils/toast';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';

/** Says why the server rejected a queued `message`, and offers Retry, Copy and Delete. */
export default function DeliveryFailure({ message, actions }) {
  const { t } = useTranslation();

  return (
    <View>
      <ErrorText text={getErrorText(message.error)} />
      <View style={styles.actions}>
        <Button
          label={t('common.retry')}
          variant="link"
          isCompact
          onPress={() => actions.retryMessage(message.id)}
        />
        {Boolean(message.text) && (
          <Button label={t('common.copy')} variant="link" isCompact onPress={() => copyText(message.text)} />
        )}
        <Button
          label={t('common.delete')}
          variant="link"
          isCompact
          onPress={() => actions.confirmDeletion(message)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg },
});
