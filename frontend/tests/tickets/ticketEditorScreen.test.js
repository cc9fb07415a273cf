import { screen } from '@testing-library/react-native';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { advanceTime, emitSocketEvent, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildProject, buildTicket } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { addGalleryPhoto, PROJECT_URL, renderNewTicket, TEAM_MEMBER, TICKET_URL } from './ticketFixtures';

describe('new ticket', () => {
  test("sends a client's fields without assignee and due date", async () => {
    await renderNewTicket({ role: 'client' });

    await enterText('Title', 'Add a newsletter form');
    await enterText('Description', 'In the footer');
    await pressControl('radio', 'Idea');
    await pressControl('radio', 'High');
    await addGalleryPhoto();
    await pressButton('Create ticket');

    expect(listRequests('POST', '/tickets')[0].body).toEqual({
      projectId: 'project-1',
      title: 'Add a newsletter form',
      description: 'In the footer',
      category: 'idea',
      priority: 'high',
      photoUrls: ['/media/1'],
      files: [],
      idempotencyKey: expect.any(String),
    });
  });

  test('offers a client no assignee or due date', async () => {
    await renderNewTicket({ role: 'client' });

    expect(screen.queryByText(/Assignee|Due date/)).toBeNull();
  });

  test('closes with the number of the created ticket', async () => {
    await renderNewTicket();
    await enterText('Title', 'Add a newsletter form');

    await pressButton('Create ticket');

    expect(screen.getByText('Ticket #7 created')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  test("sends an admin's assignee and due date", async () => {
    const dueAt = '2027-01-20T15:00:00.000Z';
    const { services } = await renderNewTicket();
    services.dateTimePicker.setNextValue(new Date(dueAt));

    await enterText('Title', 'Replace the price list');
    await pressButton(/Assignee/);
    await pressControl('radio', 'Marek Nowak');
    await pressButton(/Due date/);
    await pressButton('Create ticket');

    expect(listRequests('POST', '/tickets')[0].body).toMatchObject({ assigneeId: TEAM_MEMBER.id, dueAt });
  });

  test('offers no client as assignee', async () => {
    await renderNewTicket();

    await pressButton(/Assignee/);

    expect(screen.queryByRole('radio', { name: 'Anna Kowalska' })).toBeNull();
  });

  test.each([
    ['blank', '   ', 'Fill this in'],
    ['too long', 'a'.repeat(121), 'Use at most 120 characters'],
  ])('rejects a title that is %s', async (description, title, expectedError) => {
    await renderNewTicket();

    await enterText('Title', title);
    await pressButton('Create ticket');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(listRequests('POST', '/tickets')).toHaveLength(0);
  });

  test('keeps the form when offline', async () => {
    await renderNewTicket();
    await enterText('Title', 'Written on a train');
    await setConnectivity('offline');

    await pressButton('Create ticket');

    // One is the banner and one is the toast.
    expect(screen.getAllByText("You're offline")).toHaveLength(2);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Written on a train');
  });

  test('disables Create ticket when the project is archived', async () => {
    await renderNewTicket();
    mockApi.onGet(PROJECT_URL).reply(200, buildProject({ archived: true }));

    await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

    expect(screen.getByText('Archived and read-only')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create ticket' })).toBeDisabled();
  });

  test('keeps the draft readable when the project is deleted', async () => {
    await renderNewTicket();
    await enterText('Title', 'Unfinished');
    mockApi.onGet(PROJECT_URL).reply(404, { code: 'not_found' });

    await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

    expect(screen.getByText('This project is gone')).toBeVisible();
    expect(screen.getByText('Unfinished')).toBeVisible();
  });

  test('restores the draft after a restart', async () => {
    const { restartApp } = await renderNewTicket();
    await enterText('Title', 'Unfinished');
    await pressControl('radio', 'Urgent');
    await addGalleryPhoto();
    await advanceTime();

    await restartApp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished');
    expect(screen.getByRole('radio', { name: 'Urgent' })).toBeChecked();
    expect(screen.getByText('Photos: 1 of 5 · Files: 0 of 5')).toBeVisible();
  });

  test('repeats the idempotencyKey of a timed-out request after restarts', async () => {
    const { restartApp } = await renderNewTicket();
    mockApi.onPost('/tickets').timeout();
    await enterText('Title', 'Sent once');
    await pressButton('Create ticket');

    await restartApp();
    await advanceTime();
    await restartApp();
    await pressButton('Create ticket');

    const [firstRequest, secondRequest] = listRequests('POST', '/tickets');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test.each([
    ['created', ['Create ticket']],
    ['discarded', ['Close', 'Discard']],
  ])('clears the draft once the ticket is %s', async (description, buttonNames) => {
    const { restartApp } = await renderNewTicket();
    await enterText('Title', 'Finished');

    for (const buttonName of buttonNames) await pressButton(buttonName);
    await advanceTime();
    await restartApp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('existing ticket', () => {
  test('sends only the changed field, also after a concurrent edit of another', async () => {
    mockApi.onGet(TICKET_URL).reply(200, buildTicket({ description: 'Original' }));
    mockApi.onPatch(TICKET_URL).reply(200, buildTicket());
    await renderScreen(TicketEditorScreen, { params: { projectId: 'project-1', ticketId: 'ticket-1' } });
    await enterText('Title', 'A clearer title');
    mockApi.onGet(TICKET_URL).reply(200, buildTicket({ description: 'Edited elsewhere' }));
    await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1', projectId: 'project-1' });

    await pressButton('Save');

    expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({
      title: 'A clearer title',
      expectedValues: { title: buildTicket().title },
    });
  });
});
