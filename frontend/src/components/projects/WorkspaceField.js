import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListWorkspacesQuery } from '../../api/workspace.api';
import { useOverlay } from '../../hooks/useOverlay';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';

export default function WorkspaceField({ control }) {
  const { t } = useTranslation();
  const { data: workspaces = [] } = useListWorkspacesQuery();
  const { field, fieldState } = useController({ control, name: 'workspaceId' });
  const sheet = useOverlay();
  // The server puts a project without a `workspaceId` into the first workspace.
  const selectedId = field.value ?? workspaces[0]?.id;
  // The selected workspace may have been deleted since the form opened.
  const selectedName = workspaces.find(({ id }) => id === selectedId)?.name ?? t('projects.chooseWorkspace');

  if (workspaces.every(({ id }) => id === selectedId)) return null;

  return (
    <ListGroup title={t('projects.workspace')} error={fieldState.error?.message}>
      <ListRow
        icon="folder-outline"
        label={selectedName}
        aria-label={`${t('projects.workspace')}: ${selectedName}`}
        onPress={sheet.showOverlay}
      />
      <OptionSheet
        title={t('projects.workspace')}
        options={workspaces.map(({ id, name }) => ({ value: id, label: name, icon: 'folder-outline' }))}
        value={selectedId}
        onChange={field.onChange}
        {...sheet.props}
      />
    </ListGroup>
  );
}
