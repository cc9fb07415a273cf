import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useUpdateAccountMutation } from '../../api/account.api';
import SyncToggleRow from '../../components/sync/SyncToggleRow';
import AppText from '../../components/ui/AppText';
import FormScreen from '../../components/ui/FormScreen';
import IconCircle from '../../components/ui/IconCircle';
import ListGroup from '../../components/ui/ListGroup';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { selectSyncStatus } from '../../store/sync/meetingSync.selectors';
import { runAction } from '../../utils/runAction';

export default function DeviceCalendarScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const status = useSelector(selectSyncStatus);
  const [updateAccount] = useUpdateAccountMutation();

  function saveSyncAll(syncAllMeetings) {
    runAction(() => updateAccount({ syncAllMeetings }).unwrap(), { isOptimistic: true });
  }

  return (
    <FormScreen header={<ScreenHeader title={t('sync.title')} />}>
      <View style={styles.intro}>
        <IconCircle icon="calendar-outline" color="accent" />
        <AppText color="textMuted" style={styles.introText}>
          {t('sync.intro')}
        </AppText>
      </View>
      <ListGroup hint={t('sync.syncAllHint')}>
        <SyncToggleRow
          label={t('sync.syncAll')}
          isChecked={user.syncAllMeetings}
          hasCalendarRow
          status={status === 'setupRequired' && !user.syncAllMeetings ? 'off' : status}
          onChange={saveSyncAll}
        />
      </ListGroup>
      <AppText variant="secondary" color="textMuted">
        {t('sync.oneWayHint')}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: theme.spacing.md, padding: theme.spacing.md },
  introText: { textAlign: 'center' },
});
