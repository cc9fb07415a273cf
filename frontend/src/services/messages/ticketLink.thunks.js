import { StackActions } from '@react-navigation/native';
import { listCachedData } from '../../api/cacheUpdates';
import { sendRequest } from '../../api/httpClient';
import { getPageItems } from '../../api/lists';
import i18n from '../../locales';
import { navigationRef } from '../../utils/navigationRef';
import { showErrorToast, showFailureToast } from '../../utils/toast';

function listCachedTickets(state) {
  const listedTickets = listCachedData(state, 'listTickets').flatMap((data) => getPageItems(data));
  return [...listCachedData(state, 'getTicket'), ...listedTickets];
}

/** Resolves to undefined if the user can see no ticket with `number`. A cached ticket needs no connection. */
function findTicketByNumber(number) {
  return async (dispatch, getState) => {
    const hasNumber = (ticket) => ticket.number === number;
    const cachedTicket = listCachedTickets(getState()).find(hasNumber);
    if (cachedTicket) return cachedTicket;

    const params = { search: `#${number}`, includeArchived: true };
    const { items } = await dispatch(sendRequest({ url: '/tickets', params }));
    return items.find(hasNumber);
  };
}

export function openTicketByNumber(number) {
  return async (dispatch) => {
    const sourceRoute = navigationRef.getCurrentRoute();
    try {
      const ticket = await dispatch(findTicketByNumber(number));
      // During the request, the user can leave the screen or tap the link again.
      if (navigationRef.getCurrentRoute().key !== sourceRoute.key) return;

      if (ticket) navigationRef.dispatch(StackActions.push('TicketDetail', { ticketId: ticket.id }));
      else showFailureToast(i18n.t('messages.ticket.notFound', { number }));
    } catch (error) {
      showErrorToast(error);
    }
  };
}
