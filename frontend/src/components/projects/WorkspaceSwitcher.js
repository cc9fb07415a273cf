import { canManagePanel } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import Pill from '../ui/Pill';
import PillRadioGroup from '../ui/PillRadioGroup';

/** A `selectedId` of null stands for all workspaces. */
export default function WorkspaceSwitcher({ workspaces, selectedId, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManagePanel(useMembership());

  if (workspaces.length < 2) return null;

  const options = [
    { value: null, label: t('common.all') },
    ...workspaces.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <PillRadioGroup options={options} value={selectedId} onChange={onSelect}>
      {canManage && (
        <Pill
          icon="options-outline"
          label={t('workspaces.manage')}
          aria-label={t('workspaces.manageLabel')}
          onPress={() => navigation.navigate('Workspaces')}
        />
      )}
    </PillRadioGroup>
  );
}
