import { remove } from 'es-toolkit';
import { api } from '../../api/baseApi';
import { patchCache } from '../../api/cacheUpdates';
import '../../api/endpoints';
import { removePageItem } from '../../api/lists';

// A screen without a response shows its record from a cached list, so a 404 removes the record from those.
const LIST_REMOVALS = {
  getTicket: (ticketId) => patchCache('listTickets', (draft) => removePageItem(draft, ticketId)),
  getProject: (projectId) =>
    patchCache('listProjects', (projects) => {
      remove(projects, ({ id }) => id === projectId);
    }),
};

export function registerNotFoundListeners(startListening) {
  for (const [endpointName, removeFromLists] of Object.entries(LIST_REMOVALS)) {
    startListening({
      matcher: api.endpoints[endpointName].matchRejected,
      effect({ payload: error, meta }, { dispatch }) {
        if (error?.status === 404) dispatch(removeFromLists(meta.arg.originalArgs));
      },
    });
  }
}
