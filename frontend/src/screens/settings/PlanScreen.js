import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetPanelQuery } from '../../api/panel.api';
import ProPlanSummary from '../../components/settings/ProPlanSummary';
import UsageRow from '../../components/settings/UsageRow';
import AppText from '../../components/ui/AppText';
import FormScreen from '../../components/ui/FormScreen';
import ListGroup from '../../components/ui/ListGroup';
import QueryState from '../../components/ui/QueryState';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { theme } from '../../constants/theme';
import { formatFileSize } from '../../utils/fileSize';

export default function PlanScreen() {
  const { t } = useTranslation();
  const query = useGetPanelQuery();

  // The response to a demoted admin has no `usage`, and can arrive before the app learns of the new role.
  function renderPlan(panel) {
    return (
      <>
        <View style={styles.summary}>
          <AppText variant="label" color="textMuted">
            {panel.name}
          </AppText>
          <AppText variant="display" color="accent">
            {t(`settings.plan.names.${panel.plan}`)}
          </AppText>
          <AppText>{t('settings.plan.description')}</AppText>
        </View>
        {panel.usage && (
          <ListGroup title={t('settings.plan.usage')} hint={t('settings.plan.limitHint')}>
            <UsageRow panel={panel} name="activeProjects" icon="albums-outline" />
            <UsageRow panel={panel} name="staff" icon="people-outline" />
            <UsageRow panel={panel} name="storageBytes" icon="cloud-outline" formatValue={formatFileSize} />
          </ListGroup>
        )}
        {panel.plan === 'free' && panel.proLimits && <ProPlanSummary limits={panel.proLimits} />}
      </>
    );
  }

  return (
    <FormScreen header={<ScreenHeader title={t('settings.plan.title')} />}>
      <QueryState query={query}>{renderPlan}</QueryState>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: theme.spacing.xs,
    padding: theme.spacing.xl,
    borderRadius: theme.radii.lg,
    backgroundColor: theme.colors.accentSurface,
  },
});
