import { TEXT_RULES } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useUpdatePanelMutation } from '../../api/panel.api';
import { useListWorkspacesQuery } from '../../api/workspace.api';
import { useOverlay } from '../../hooks/useOverlay';
import ListRow from '../ui/ListRow';
import NameSheet from '../ui/NameSheet';

export default function PanelAdminRows({ panel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members } = useListMembersQuery();
  const { data: workspaces } = useListWorkspacesQuery();
  const [updatePanel] = useUpdatePanelMutation();
  const renameSheet = useOverlay();

  return (
    <>
      <ListRow
        icon="people-outline"
        label={t('members.settingsLabel')}
        count={members?.length}
        onPress={() => navigation.navigate('Members')}
      />
      <ListRow
        icon="folder-outline"
        label={t('workspaces.title')}
        count={workspaces?.length}
        onPress={() => navigation.navigate('Workspaces')}
      />
      <ListRow
        icon="speedometer-outline"
        label={t('settings.plan.title')}
        value={t(`settings.plan.names.${panel.plan}`)}
        onPress={() => navigation.navigate('Plan')}
      />
      <ListRow
        icon="create-outline"
        label={t('settings.panelName.title')}
        onPress={renameSheet.showOverlay}
      />
      <NameSheet
        title={t('settings.panelName.title')}
        label={t('settings.panelName.label')}
        hint={t('settings.panelName.hint')}
        textRule={TEXT_RULES.panelName}
        autoCapitalize="words"
        initialName={panel.name}
        onSave={(values) => updatePanel(values).unwrap()}
        {...renameSheet.props}
      />
    </>
  );
}
