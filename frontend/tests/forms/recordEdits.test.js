import { sendRecordEdit } from '../../src/utils/recordEdits';

const EDIT = {
  fields: { ticketIds: ['ticket-1'], syncToDevice: true },
  baselines: [{ ticketIds: [], syncToDevice: false }],
};
const CONFLICT = {
  code: 'edit_conflict',
  fields: { ticketIds: { code: 'edit_conflict' } },
  currentValues: { ticketIds: ['ticket-2'] },
};

test('resends a changed field that currentValues does not have', async () => {
  const updateRecord = jest.fn().mockRejectedValueOnce(CONFLICT);

  await sendRecordEdit({ ...EDIT, updateRecord });

  expect(updateRecord.mock.lastCall).toMatchObject([
    { ticketIds: ['ticket-2', 'ticket-1'], syncToDevice: true },
  ]);
});

test('stops when the server rejects its own currentValues', async () => {
  const updateRecord = jest.fn().mockRejectedValueOnce(CONFLICT).mockRejectedValueOnce(CONFLICT);

  await expect(sendRecordEdit({ ...EDIT, updateRecord })).rejects.toEqual(CONFLICT);
});

test.each([
  ['another user has only added line breaks', 'One. Two.', 'One.\nTwo.', 1],
  ['the server has only collapsed the spaces of an unconfirmed attempt', 'One.  Two. ', 'One. Two.', 0],
])('counts the prompts when %s', async (description, baselineText, storedText, expectedPromptCount) => {
  const conflict = { code: 'edit_conflict', fields: { text: {} }, currentValues: { text: storedText } };
  const updateRecord = jest.fn().mockRejectedValueOnce(conflict);
  const chooseValues = jest.fn();

  await sendRecordEdit({
    fields: { text: 'Mine' },
    baselines: [{ text: baselineText }],
    updateRecord,
    chooseValues,
  });

  expect(chooseValues).toHaveBeenCalledTimes(expectedPromptCount);
});
