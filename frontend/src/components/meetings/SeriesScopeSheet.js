import { SERIES_SCOPES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomSheet from '../ui/BottomSheet';
import SheetRow from '../ui/SheetRow';

const SCOPE_ICONS = { this: 'today-outline', following: 'repeat' };

export default function SeriesScopeSheet({ onSelect, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('meetings.scope.title')} onClose={onClose}>
      <View>
        {SERIES_SCOPES.map((scope) => (
          <SheetRow
            key={scope}
            icon={SCOPE_ICONS[scope]}
            label={t(`meetings.scope.${scope}`)}
            onPress={() => onSelect(scope)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
