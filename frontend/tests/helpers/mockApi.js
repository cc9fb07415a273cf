import { NOTIFICATION_SETTINGS } from '@kwitek/common';
import AxiosMockAdapter from 'axios-mock-adapter';
import { subDays } from 'date-fns/subDays';
import { httpClient } from '../../src/api/httpClient';
import { getConnectivity } from './fakeNetInfo';
import { buildPage } from './records';

const LIST_PATH_PATTERN =
  /\/(approvals|calendar|comments|conflicts|downloads|field-changes|goals|invites|meeting-proposals|meetings|members|messages|projects|releases|status-changes|tickets|workspaces)$/;

function getDefaultReply({ method, url }) {
  switch (`${method} ${url}`) {
    case 'head /health':
      return [getConnectivity() === 'unreachable' ? 502 : 200];
    case 'get /me/meetings':
      return [
        200,
        { ...buildPage(), windowStart: subDays(new Date(), 30).toISOString(), areRemindersMuted: false },
      ];
    case 'get /me/notification-settings':
      return [200, Object.fromEntries(NOTIFICATION_SETTINGS.map((setting) => [setting, true]))];
    case 'get /notifications':
      return [200, { ...buildPage(), unreadCount: 0 }];
    case 'get /notifications/unread-targets':
      return [200, buildPage()];
    case 'get /tickets/counts':
      return [200, { awaitingReply: 0, awaitingClient: 0, assignedToMe: 0, unassigned: 0, overdue: 0 }];
    case 'post /auth/logout':
    case 'post /notifications/read-all':
    case 'put /me/push-token':
      return [204];
    default:
      return method === 'get' && LIST_PATH_PATTERN.test(url)
        ? [200, buildPage()]
        : [404, { code: 'not_found' }];
  }
}

// A request without a handler passes through to this adapter, so no test reaches the network.
httpClient.defaults.adapter = async (config) => {
  const [status, data] = getDefaultReply(config);
  return { status, data, config, headers: {} };
};

export const mockApi = new AxiosMockAdapter(httpClient, { onNoMatch: 'passthrough' });

/** Lists the `{body, params, headers}` of the requests sent so far to `url`. */
export function listRequests(method, url) {
  return mockApi.history[method.toLowerCase()]
    .filter((request) => request.url === url)
    .map(({ data, params, headers }) => ({ body: data && JSON.parse(data), params, headers }));
}

/** Builds a `reply` handler whose requests stay in flight until `sendReply(status, body)`. */
export function createDeferredReply() {
  let resolveReply;
  const reply = new Promise((resolve) => {
    resolveReply = resolve;
  });
  return { waitForReply: () => reply, sendReply: (status, body) => resolveReply([status, body]) };
}
