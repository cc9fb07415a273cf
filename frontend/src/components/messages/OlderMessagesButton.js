import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../utils/toast';
import Button from '../ui/Button';

export default function OlderMessagesButton({ query }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) return null;

  return (
    <Button
      label={t('messages.showOlder')}
      variant="secondary"
      isCompact
      isLoading={query.isFetchingNextPage}
      isDisabled={query.isFetching}
      onPress={() => query.fetchNextPage().unwrap().catch(showErrorToast)}
    />
  );
}
