import { accountApi } from '../api/account.api';
import { selectIsSignedIn } from '../store/auth/session.slice';
import { presentNewAlerts } from './notifications/alert.thunks';
import { syncMeetings } from './sync/meetingSync.thunks';

// The account has the badge's count. It also reveals a lost project, whose cached records must not be stored again.
function refetchAccount() {
  return accountApi.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true });
}

/** The background task. A step that fails is repeated by the next run. */
export async function runBackgroundTask({ store, ready, flushStorage }) {
  await ready;
  const signedInSteps = selectIsSignedIn(store.getState()) ? [refetchAccount(), presentNewAlerts()] : [];
  await Promise.allSettled([syncMeetings(), ...signedInSteps].map((step) => store.dispatch(step)));
  await flushStorage();
}
