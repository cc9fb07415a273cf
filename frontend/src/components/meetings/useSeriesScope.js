import { SERIES_SCOPES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePrompt } from '../../hooks/usePrompt';
import { hasFollowingOccurrences } from '../../utils/meetings/meetings';
import BottomSheet from '../ui/BottomSheet';
import SheetRow from '../ui/SheetRow';

const SCOPE_ICONS = { this: 'today-outline', following: 'repeat' };

function SeriesScopeSheet({ onSelect, onClose }) {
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

/**
 * `requestScope(meeting)` resolves with `this` or `following`, and asks only if the two differ. Closing the
 * sheet rejects with the `cancelled` error, which shows no toast. The caller renders `scopeSheet`.
 */
export function useSeriesScope() {
  const { prompt, showPrompt } = usePrompt();

  async function requestScope(meeting) {
    return hasFollowingOccurrences(meeting) ? showPrompt() : 'this';
  }

  return { requestScope, scopeSheet: prompt && <SeriesScopeSheet {...prompt} /> };
}
