import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NotFoundState({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="eye-off-outline"
      color="textMuted"
      title={title ?? t('common.notFound.title')}
      message={message ?? t('common.notFound.message')}
      actionLabel={t('common.notFound.goBack')}
      actionVariant="secondary"
      onAction={navigation.goBack}
    />
  );
}
