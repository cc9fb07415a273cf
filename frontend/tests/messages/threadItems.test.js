import { buildActivityItems, buildChatItems } from '../../src/utils/messages/threadItems';
import { buildChatMessage, buildComment, buildPerson } from '../helpers/records';

function getInstant(minute) {
  return new Date(2027, 0, 12, 10, minute).toISOString();
}

describe('buildActivityItems', () => {
  const comments = [
    buildComment({ id: 'comment-2', createdAt: getInstant(40) }),
    buildComment({ id: 'comment-1', createdAt: getInstant(20) }),
  ];
  const changes = [
    { id: 'change-2', at: getInstant(30) },
    { id: 'change-1', at: getInstant(10) },
  ];

  function listRecordIds(options) {
    return buildActivityItems({ comments, changes, hasOlderComments: false, ...options }).map(
      ({ comment, change }) => (comment ?? change).id,
    );
  }

  test('merges comments and status changes, oldest first', () => {
    expect(listRecordIds()).toEqual(['change-1', 'comment-1', 'change-2', 'comment-2']);
  });

  test('omits status changes that precede the loaded comments while older ones exist', () => {
    expect(listRecordIds({ hasOlderComments: true })).toEqual(['comment-1', 'change-2', 'comment-2']);
  });

  test('puts an unsent comment last, whatever its time', () => {
    const unsentComment = buildComment({ id: 'unsent', createdAt: getInstant(0), deliveryStatus: 'pending' });

    expect(listRecordIds({ comments: [unsentComment, ...comments] }).at(-1)).toBe('unsent');
  });
});

describe('buildChatItems', () => {
  test.each([
    ['joins messages of one author 9 minutes apart', { createdAt: getInstant(9) }, false],
    ['splits messages 10 minutes apart', { createdAt: getInstant(10) }, true],
    [
      'splits messages of two authors',
      { createdAt: getInstant(1), author: buildPerson({ id: 'user-2' }) },
      true,
    ],
  ])('%s', (description, newerFields, expectedIsSplit) => {
    const [newerItem, olderItem] = buildChatItems([
      buildChatMessage(newerFields),
      buildChatMessage({ createdAt: getInstant(0) }),
    ]);

    expect([newerItem.isFirstOfGroup, olderItem.isLastOfGroup]).toEqual([expectedIsSplit, expectedIsSplit]);
  });

  test('starts a day and a group at local midnight', () => {
    const [newerItem] = buildChatItems([
      buildChatMessage({ createdAt: new Date(2027, 0, 12, 0, 1).toISOString() }),
      buildChatMessage({ createdAt: new Date(2027, 0, 11, 23, 59).toISOString() }),
    ]);

    expect(newerItem).toMatchObject({ isFirstOfDay: true, isFirstOfGroup: true });
  });
});
