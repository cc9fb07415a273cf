import { LANGUAGES } from '@kwitek/common';
import { renderUnsubscribePage } from '../pages/unsubscribePage.js';
import * as unsubscribeService from '../services/unsubscribe.service.js';

function sendPage(request, response, state, user) {
  if (user) return response.send(renderUnsubscribePage(state, user));
  const language = request.acceptsLanguages(...LANGUAGES) || 'en';
  return response.status(404).send(renderUnsubscribePage('invalid', { language }));
}

/** Changes nothing, because mail scanners follow links. */
export async function getUnsubscribePage(request, response) {
  sendPage(request, response, 'confirmation', await unsubscribeService.findSubscriber(request.input.token));
}

export async function unsubscribeUser(request, response) {
  sendPage(request, response, 'success', await unsubscribeService.unsubscribeUser(request.input.token));
}
