import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useListWorkspacesQuery } from '../../api/workspace.api';
import ListRow from '../ui/ListRow';
import PanelNameSheet from './PanelNameSheet';

export default function PanelAdminRows({ panel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members } = useListMembersQuery();
  const { data: workspaces } = useListWorkspacesQuery();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <ListRow
        icon="people-outline"
        label={t('members.settingsLabel')}
        value={members?.length}
        onPress={() => navigation.navigate('Members')}
      />
      <ListRow
        icon="folder-outline"
        label={t('workspaces.title')}
        value={workspaces?.length}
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
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <PanelNameSheet panel={panel} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
