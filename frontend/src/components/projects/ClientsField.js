import { unionBy, without } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListMembersQuery } from '../../api/member.api';
import { theme } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';
import RemoveButton from '../ui/RemoveButton';
import ProjectInviteRows from './ProjectInviteRows';

function getClientRowProps(client) {
  return {
    leading: <Avatar person={client} size={40} />,
    label: client.name,
    labelLineCount: 1,
    description: client.email,
    descriptionLineCount: 1,
  };
}

/** `project` is absent for a new project, to which nobody can be invited yet. */
export default function ClientsField({ control, project }) {
  const { t } = useTranslation();
  const { data: members = [] } = useListMembersQuery();
  const { field, fieldState } = useController({ control, name: 'clientIds' });
  const sheet = useOverlay();
  const panelClients = members.filter(({ role }) => role === 'client').map(({ user }) => user);
  // The project's own clients are listed even if the member list has not loaded.
  const clients = unionBy(panelClients, project?.clients ?? [], ({ id }) => id);
  const isArchived = project?.archived ?? false;
  const canInvite = project !== undefined && !isArchived;
  const canChoose = clients.length > 0 && !isArchived;
  const hasSavedClients = project?.clientIds.length > 0;

  if (!canInvite && !canChoose && !hasSavedClients) return null;

  function renderClient(client) {
    const removeButton = (
      <RemoveButton
        label={t('projects.clients.remove', { name: client.name })}
        onPress={() => field.onChange(without(field.value, client.id))}
        style={styles.removeButton}
      />
    );
    return <ListRow key={client.id} {...getClientRowProps(client)} trailing={removeButton} />;
  }

  return (
    <ListGroup
      title={t('projects.clients.title')}
      hint={t(isArchived ? 'projects.clients.archivedHint' : 'projects.clients.hint')}
      error={fieldState.error?.message}
    >
      {clients.filter(({ id }) => field.value.includes(id)).map(renderClient)}
      {canInvite && <ProjectInviteRows projectId={project.id} />}
      {canChoose && (
        <ListRow
          leading={<IconCircle icon="people-outline" color="accent" size={40} />}
          label={t('projects.clients.choose')}
          description={t('projects.clients.chooseHint')}
          onPress={sheet.showOverlay}
        />
      )}
      <OptionSheet
        isMultiple
        title={t('projects.clients.title')}
        options={clients.map((client) => ({ value: client.id, ...getClientRowProps(client) }))}
        value={field.value}
        onChange={field.onChange}
        {...sheet.props}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -theme.spacing.md },
});
