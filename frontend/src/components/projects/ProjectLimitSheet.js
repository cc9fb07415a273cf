import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../ui/ActionSheet';
import AppText from '../ui/AppText';

export default function ProjectLimitSheet({ limit, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionSheet
      title={t('projects.limit.title')}
      header={<AppText color="textMuted">{t('errors.project_limit_reached', { limit })}</AppText>}
      actions={[
        {
          icon: 'speedometer-outline',
          label: t('projects.limit.openPlan'),
          onPress: () => navigation.navigate('Plan'),
        },
      ]}
      {...sheetProps}
    />
  );
}
