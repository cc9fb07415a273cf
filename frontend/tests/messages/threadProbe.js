import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import AppProviders from '../../src/components/AppProviders';
import { useThread } from '../../src/hooks/messages/useThread';
import { useMembership } from '../../src/hooks/useMembership';
import { runAndSettle } from '../helpers/deviceEvents';
import { renderWithRuntime } from '../helpers/renderScreen';

const THREAD_IDS = { comment: 'ticket-1', chat: 'project-1' };

function ThreadProbe({ threadType }) {
  return <View testID="thread" thread={useThread(threadType, THREAD_IDS[threadType])} />;
}

function SessionProbe({ threadType }) {
  const membership = useMembership();
  return membership && <ThreadProbe key={membership.id} threadType={threadType} />;
}

/** Starts the app with `useThread` in place of its screens. */
export function renderThread({ threadType = 'comment', ...runtimeOptions } = {}) {
  return renderWithRuntime(
    (runtime) => (
      <AppProviders runtime={runtime}>
        <SessionProbe threadType={threadType} />
      </AppProviders>
    ),
    runtimeOptions,
  );
}

export function getThread() {
  return screen.getByTestId('thread').props.thread;
}

/** Lists the shown texts, oldest first, each with its `deliveryStatus` if it is still queued. */
export function listShownTexts() {
  return getThread()
    .messages.map(({ text, deliveryStatus }) => (deliveryStatus ? `${text} (${deliveryStatus})` : text))
    .reverse();
}

export function sendTexts(...texts) {
  return runAndSettle(() => texts.forEach((text) => getThread().sendMessage({ text })));
}
