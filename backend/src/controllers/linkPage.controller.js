import { LANGUAGES } from '@kwitek/common';
import { renderLinkPage } from '../pages/linkPage.js';

export function getLinkPage(request, response) {
  response.send(renderLinkPage(request.acceptsLanguages(...LANGUAGES) || 'en'));
}
