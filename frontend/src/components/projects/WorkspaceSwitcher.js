import { canManagePanel } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';

/** A `selectedId` of null stands for all workspaces. */
export default function WorkspaceSwitcher({ workspaces, selectedId, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManagePanel(useMembership());

  if (workspaces.length < 2 && !canManage) return null;

  return (
    <PillRow>
      {[{ id: null, name: t('common.all') }, ...workspaces].map(({ id, name }) => (
        <Pill
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          isSelected={id === selectedId}
          label={name}
          onPress={() => onSelect(id)}
        />
      ))}
      {canManage && (
        <Pill
          icon="options-outline"
          label={t('workspaces.manage')}
          aria-label={t('workspaces.manageLabel')}
          onPress={() => navigation.navigate('Workspaces')}
        />
      )}
    </PillRow>
  );
}
