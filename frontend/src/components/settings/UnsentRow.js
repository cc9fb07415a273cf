import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUnsentCount } from '../../store/messages/unsent.selectors';
import ListRow from '../ui/ListRow';

export default function UnsentRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentCount = useSelector(selectUnsentCount);

  if (unsentCount === 0) return null;

  return (
    <ListRow
      icon="file-tray-outline"
      label={t('network.unsent.title')}
      count={unsentCount}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}
