import { screen } from '@testing-library/react-native';
import { listSuggestedParticipantIds } from '../../src/utils/meetings/meetingForm';
import { buildMember, buildPerson } from '../helpers/records';
import { MAREK, renderEditor, renderMeetingEditor, selectOption } from './meetingFixtures';

function expectParticipants(names) {
  expect(screen.getByRole('button', { name: `Participants, ${names}` })).toBeOnTheScreen();
}

test('skips preset participants who have no access to the project', async () => {
  await renderEditor({ projectId: 'project-1', participantIds: [MAREK.id, 'user-jan'] });

  expectParticipants('Olga Petrova, Marek Nowak, Anna Kowalska');
});

test('replaces the preselected client when the project changes', async () => {
  await renderEditor({ projectId: 'project-1' });

  await selectOption('Project', 'Shop');

  expectParticipants('Olga Petrova, Jan Lis');
  expect(screen.getByText('Also visible to Jan Lis')).toBeOnTheScreen();
});

test('preselects nobody in an existing meeting', async () => {
  await renderMeetingEditor();

  expectParticipants('Olga Petrova, Marek Nowak');
});

test('suggests none of several clients', () => {
  const members = [buildMember(), buildMember({ user: buildPerson({ id: 'user-jan' }) })];

  expect(listSuggestedParticipantIds(members, 'project-1')).toEqual([]);
});
