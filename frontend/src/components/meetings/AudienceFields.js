import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useListProjectsQuery } from '../../api/project.api';
import { useOverlay } from '../../hooks/useOverlay';
import { createFieldRules } from '../../utils/forms';
import { validateParticipants } from '../../utils/meetingForm';
import AvatarStack from '../ui/AvatarStack';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import QueryState from '../ui/QueryState';
import OptionRow from './OptionRow';
import ParticipantSheet from './ParticipantSheet';

/** The project and the participants. They share a card because the project decides who may join. */
export default function AudienceFields({ form, organizerId }) {
  const { t } = useTranslation();
  const participantSheet = useOverlay();
  const projectsQuery = useListProjectsQuery();
  const projects = projectsQuery.data ?? [];
  const membersQuery = useListMembersQuery();
  const members = membersQuery.data ?? [];

  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: projectField } = useController({ control, name: 'projectId' });
  const { field: participantsField } = useController({
    control,
    name: 'participantIds',
    rules: createFieldRules((userIds, { projectId }) => validateParticipants(userIds, projectId, members)),
  });
  const people = members.map(({ user }) => user).filter(({ id }) => participantsField.value.includes(id));

  function changeProject(projectId) {
    projectField.onChange(projectId);
    form.setValue('ticketIds', [], { shouldDirty: true });
    form.trigger(['participantIds', 'ticketIds']);
  }

  return (
    <ListGroup error={(errors.projectId ?? errors.participantIds)?.message}>
      <OptionRow
        icon="albums-outline"
        label={t('meetings.fields.project')}
        options={[
          { value: null, label: t('meetings.noProject'), description: t('meetings.noProjectHint') },
          ...projects.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={projectField.value}
        onChange={changeProject}
      >
        {!projectsQuery.data && <QueryState query={projectsQuery} isCompact />}
      </OptionRow>
      <ListRow
        icon="people-outline"
        label={t('meetings.fields.participants')}
        aria-label={[t('meetings.fields.participants'), ...people.map(({ name }) => name)].join(', ')}
        value={<AvatarStack people={people} />}
        onPress={participantSheet.showOverlay}
      />
      <ParticipantSheet
        {...participantSheet.props}
        membersQuery={membersQuery}
        projectId={projectField.value}
        organizerId={organizerId}
        value={participantsField.value}
        onChange={participantsField.onChange}
      />
    </ListGroup>
  );
}
