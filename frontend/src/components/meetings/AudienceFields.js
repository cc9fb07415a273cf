import { isStaff } from '@kwitek/common';
import { unionBy } from 'es-toolkit';
import { useRef } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/member.api';
import { useSuggestedParticipants } from '../../hooks/meetings/useSuggestedParticipants';
import { useAccount } from '../../hooks/useAccount';
import { useOverlay } from '../../hooks/useOverlay';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { createFieldRules } from '../../utils/forms';
import { validateParticipants } from '../../utils/meetings/meetingForm';
import AvatarStack from '../ui/AvatarStack';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ParticipantSheet from './ParticipantSheet';
import ProjectRow from './ProjectRow';
import ProjectSuggestions from './ProjectSuggestions';

/** The project and the participants. They share a card because the project decides who may join. */
export default function AudienceFields({ form, meeting, presets }) {
  const { t } = useTranslation();
  const participantSheet = useOverlay();
  const ticketIdsByProjectRef = useRef(new Map());
  const { user: currentUser } = useAccount();
  const { hasTeam, hasClients } = usePanelAudience();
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
  // The initial participants are shown even if the member list has not loaded.
  const initialParticipants = meeting?.participants ?? [{ user: currentUser }];
  const participants = unionBy(members, initialParticipants, ({ user }) => user.id)
    .map(({ user }) => user)
    .filter(({ id }) => participantsField.value.includes(id));
  const clientNames = members
    .filter((member) => !isStaff(member) && participantsField.value.includes(member.user.id))
    .map(({ user }) => user.name)
    .join(', ');
  useSuggestedParticipants(form, { presets, members: membersQuery.data, projectId: projectField.value });

  function changeProject(projectId) {
    const ticketIdsByProject = ticketIdsByProjectRef.current;
    ticketIdsByProject.set(projectField.value, form.getValues('ticketIds'));
    projectField.onChange(projectId);
    form.setValue('ticketIds', ticketIdsByProject.get(projectId) ?? [], { shouldDirty: true });
    form.trigger(['participantIds', 'ticketIds']);
  }

  return (
    <ListGroup
      error={(errors.projectId ?? errors.participantIds)?.message}
      hint={clientNames && t('meetings.visibleToClients', { names: clientNames })}
    >
      <ProjectRow meeting={meeting} projectId={projectField.value} onChange={changeProject} />
      {!meeting && !projectField.value && hasClients && <ProjectSuggestions onSelect={changeProject} />}
      {(hasTeam || hasClients) && (
        <ListRow
          icon="people-outline"
          label={t('meetings.fields.participants')}
          aria-label={[t('meetings.fields.participants'), ...participants.map(({ name }) => name)].join(', ')}
          value={<AvatarStack people={participants} />}
          onPress={participantSheet.showOverlay}
        />
      )}
      <ParticipantSheet
        {...participantSheet.props}
        membersQuery={membersQuery}
        projectId={projectField.value}
        organizerId={meeting ? meeting.organizerId : currentUser.id}
        value={participantsField.value}
        onChange={participantsField.onChange}
      />
    </ListGroup>
  );
}
