import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';
import MessageStatus from '../../src/components/messages/MessageStatus';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { enterText } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildComment, buildPage, buildTicket } from '../helpers/records';
import { renderTicketDetail, renderTicketsTab } from '../tickets/ticketFixtures';
import { renderChat } from './messageFixtures';

// Every render of a comment row or a chat row renders one MessageStatus.
jest.mock('../../src/components/messages/MessageStatus', () => jest.fn(() => null));

function listRenderedMessageIds() {
  return MessageStatus.mock.calls.map(([{ message }]) => message.id);
}

describe.each([
  {
    eventName: 'comment.new',
    inputLabel: 'Write a comment',
    buildMessage: buildComment,
    renderThread: (comments) => renderTicketDetail({ comments }),
  },
  {
    eventName: 'chat.message',
    inputLabel: 'Message',
    buildMessage: buildChatMessage,
    renderThread: (messages) => renderChat({ messages }),
  },
])('thread of $eventName', ({ eventName, inputLabel, buildMessage, renderThread }) => {
  beforeEach(async () => {
    await renderThread(range(4).map(() => buildMessage()));
    MessageStatus.mockClear();
  });

  test('renders no row on a keystroke', async () => {
    await enterText(inputLabel, 'a');
    await advanceTime();

    expect(listRenderedMessageIds()).toEqual([]);
  });

  test('renders at most one existing row when a message arrives', async () => {
    await emitSocketEvent(eventName, buildMessage({ id: 'arrived' }));

    expect(listRenderedMessageIds()).toContain('arrived');
    expect(listRenderedMessageIds().filter((id) => id !== 'arrived').length).toBeLessThanOrEqual(1);
  });
});

describe('list of 5,000 rows', () => {
  const ROW_COUNT = 5000;
  const ROW_HEIGHT = 80;
  const MAX_MOUNTED_ROW_COUNT = 80;
  const VIEWPORT = { width: 390, height: 2 * ROW_HEIGHT };

  function listMountedRows() {
    return screen.getAllByText(/^Row \d+$/);
  }

  /** Jest has no layout engine, so this reports the layouts from which the list computes its window. */
  async function scrollToRow(rowIndex) {
    const contentSize = { width: VIEWPORT.width, height: ROW_COUNT * ROW_HEIGHT };
    const scrollView = screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');
    fireEvent(screen.getByText('Row 0'), 'layout', { nativeEvent: { layout: { y: 0, height: ROW_HEIGHT } } });
    fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(scrollView, {
      nativeEvent: { contentOffset: { y: rowIndex * ROW_HEIGHT }, contentSize, layoutMeasurement: VIEWPORT },
    });

    // The list fills its window in batches.
    let previousRowCount;
    do {
      previousRowCount = listMountedRows().length;
      await advanceTime();
    } while (listMountedRows().length !== previousRowCount);
  }

  function renderTickets(texts) {
    const tickets = texts.map((title) => buildTicket({ id: title, title }));
    mockApi.onGet('/tickets').reply(200, buildPage(tickets));
    return renderTicketsTab();
  }

  function renderMessages(texts) {
    return renderChat({ messages: texts.map((text) => buildChatMessage({ text })) });
  }

  test.each([
    ['tickets', renderTickets],
    ['chat messages', renderMessages],
  ])('mounts a bounded number of %s', async (description, renderList) => {
    await renderList(range(ROW_COUNT).map((index) => `Row ${index}`));

    for (const rowIndex of [2500, 4990]) {
      await scrollToRow(rowIndex);

      expect(screen.getByText(`Row ${rowIndex}`)).toBeVisible();
      expect(listMountedRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    }
  });
});
