import { without } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListMembersQuery } from '../../api/member.api';
import { theme } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import Avatar from '../ui/Avatar';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';

export default function ClientsField({ control, canAddClients, inviteRow }) {
  const { t } = useTranslation();
  const { data: members = [] } = useListMembersQuery();
  const { field, fieldState } = useController({ control, name: 'clientIds' });
  const sheet = useOverlay();
  const clients = members.filter(({ role }) => role === 'client').map(({ user }) => user);

  function renderClient(client) {
    const removeButton = (
      <IconButton
        icon="close"
        color="textMuted"
        label={t('projects.clients.remove', { name: client.name })}
        onPress={() => field.onChange(without(field.value, client.id))}
        style={styles.removeButton}
      />
    );
    return (
      <ListRow
        key={client.id}
        leading={<Avatar person={client} />}
        label={client.name}
        description={client.email}
        trailing={removeButton}
      />
    );
  }

  return (
    <ListGroup
      title={t('projects.clients.title')}
      hint={canAddClients ? t('projects.clients.hint') : t('projects.clients.archivedHint')}
      error={fieldState.error?.message}
    >
      {clients.filter(({ id }) => field.value.includes(id)).map(renderClient)}
      {canAddClients && clients.length > 0 && (
        <ListRow icon="people-outline" label={t('projects.clients.choose')} onPress={sheet.showOverlay} />
      )}
      {canAddClients && inviteRow}
      <OptionSheet
        isMultiple
        title={t('projects.clients.title')}
        options={clients.map((client) => ({
          value: client.id,
          label: client.name,
          description: client.email,
          leading: <Avatar person={client} />,
        }))}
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
