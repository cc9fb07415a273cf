import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../ui/ActionSheet';
import AppText from '../ui/AppText';

export default function NoPanelSheet({ onSignUp, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionSheet
      title={t('auth.noPanel.title')}
      header={<AppText color="textMuted">{t('errors.no_panel')}</AppText>}
      actions={[
        {
          icon: 'key-outline',
          label: t('auth.noPanel.enterCode'),
          onPress: () => navigation.navigate('AcceptInvite', { hasAccount: true }),
        },
        { icon: 'add-circle-outline', label: t('auth.noPanel.createPanel'), onPress: onSignUp },
      ]}
      {...sheetProps}
    />
  );
}
