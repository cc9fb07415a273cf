import { screen } from '@testing-library/react-native';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { pickDateTime } from '../meetings/meetingFixtures';
import { TICKET_URL } from '../tickets/ticketFixtures';
import { EDITORS, openEditor } from './editorTable';

const EDITOR_ENTRIES = Object.entries(EDITORS);

async function keepVersion(title) {
  await pressControl('radio', new RegExp(title));
  await pressButton('Keep selected');
}

describe.each(EDITOR_ENTRIES)('editor of %s after a concurrent save', (resource, editor) => {
  const { field, ownValue, otherValue, editField } = editor;
  let storedRecord;

  beforeEach(async () => {
    ({ storedRecord } = await openEditor(resource));
    await editField();
    storedRecord[field] = otherValue;
    await pressButton('Save');
  });

  test('shows both versions, with neither chosen', () => {
    expect(screen.getByRole('radio', { name: /Saved version/ })).toHaveTextContent(
      new RegExp(otherValue, 'i'),
    );
    expect(screen.getByRole('radio', { name: /Your version/ })).toHaveTextContent(new RegExp(ownValue, 'i'));
    expect(screen.getByRole('button', { name: 'Keep selected' })).toBeDisabled();
  });

  test.each([
    ['Your version', ownValue],
    ['Saved version', otherValue],
  ])('stores the value of "%s" when it is chosen', async (title, expectedValue) => {
    await keepVersion(title);

    expect(storedRecord[field]).toBe(expectedValue);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

test.each(EDITOR_ENTRIES.filter(([, { listField }]) => listField))(
  'editor of %s merges a list that was changed concurrently',
  async (resource, { listField, editList, otherItems, mergedItems }) => {
    const { storedRecord } = await openEditor(resource);
    await editList();
    storedRecord[listField] = otherItems;

    await pressButton('Save');

    expect(storedRecord[listField]).toEqual(mergedItems);
  },
);

describe('conflict in one of two edited fields', () => {
  let storedRecord;

  beforeEach(async () => {
    ({ storedRecord } = await openEditor('tickets'));
    await enterText('Title', 'Renamed');
    await enterText('Description', 'Mine');
    storedRecord.description = 'Theirs';
    await pressButton('Save');
  });

  test('saves the other field when the stored version is chosen', async () => {
    await keepVersion('Saved version');

    expect(storedRecord).toMatchObject({ title: 'Renamed', description: 'Theirs' });
  });

  test('keeps both texts after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mine');
    expect(storedRecord.description).toBe('Theirs');
  });
});

test.each(['Second', ''])('replaces its own unconfirmed edit with "%s" without a prompt', async (text) => {
  const { server, storedRecord } = await openEditor('tickets');
  await enterText('Description', 'First');
  server.dropNextResponse();
  await pressButton('Save');

  await enterText('Description', text);
  await pressButton('Save');

  expect(storedRecord.description).toBe(text);
});

test('explains a merged list that exceeds its limit', async () => {
  const conflict = {
    code: 'edit_conflict',
    fields: { photoUrls: {} },
    currentValues: { photoUrls: ['/media/other'] },
  };
  mockApi.onPatch(TICKET_URL).replyOnce(409, conflict);
  mockApi
    .onPatch(TICKET_URL)
    .replyOnce(400, { code: 'invalid_input', fields: { photoUrls: { code: 'too_many', limit: 5 } } });
  await openEditor('tickets');
  await EDITORS.tickets.editList();

  await pressButton('Save');

  expect(screen.getByText(/^With those added in the meantime, there are more than 5/)).toBeVisible();
});

test('stores start and end together when the end of a moved meeting is edited', async () => {
  const { services, storedRecord } = await openEditor('meetings');
  const { startAt } = storedRecord;
  await pickDateTime(services, /^Ends, time/, '2027-01-13T11:00:00.000Z');
  Object.assign(storedRecord, { startAt: '2027-01-11T10:00:00.000Z', endAt: '2027-01-11T11:00:00.000Z' });

  await pressButton('Save');
  await keepVersion('Your version');

  expect(storedRecord).toMatchObject({ startAt, endAt: '2027-01-13T11:00:00.000Z' });
});

test('shows the new role in an unedited member editor', async () => {
  const { storedRecord } = await openEditor('members');
  Object.assign(storedRecord, { role: 'team', projectIds: [] });

  await emitSocketEvent('resource.changed', { resource: 'member', id: storedRecord.id });

  expect(screen.getByRole('radio', { name: 'Team' })).toBeChecked();
});
