import { escape } from 'es-toolkit';
import { createTranslator } from '../locales/index.js';
import { renderPage } from './layout.js';

/** `state` is `confirmation`, `success` or `invalid`. */
export function renderUnsubscribePage(state, { language, email }) {
  const translateKey = createTranslator(language, `pages.unsubscribe.${state}`);
  // A form without `action` posts to the page's own URL, which has the token.
  const formHtml =
    state === 'confirmation'
      ? `<form method="post"><button class="button primary">${escape(translateKey('button'))}</button></form>`
      : '';
  return renderPage({
    language,
    title: translateKey('title'),
    bodyHtml: `<p>${escape(translateKey('description', { email }))}</p>
${formHtml}
<section><p>${escape(translateKey('settingsHint'))}</p></section>`,
  });
}
